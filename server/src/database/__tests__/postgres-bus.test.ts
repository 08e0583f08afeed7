import fc from 'fast-check'

import { createTestDatabase } from '../../../../test/server/database'
import { startDatabaseProxy } from '../../../../test/server/database-proxy'
import { waitUntil } from '../../../../test/server/wait-until'
import { createNoticeDecoder, encodeNotices } from '../notices'
import { BUS_CHANNEL, createPostgresBus } from '../postgres-bus'

const createBatch = (fields) => ({
  senderId: 'peer',
  sequence: 1,
  followsFailure: false,
  isFinal: false,
  messages: [],
  ...fields,
})

describe('notices', () => {
  it('carry any batch in payloads under 8,000 bytes', () => {
    const decodeNotice = createNoticeDecoder()
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(3_000), (text, repeatCount) => {
        const batch = createBatch({
          messages: [{ topic: 'topic', payload: text.repeat(repeatCount) }],
        })
        const notices = encodeNotices(batch)
        expect(Math.max(...notices.map((notice) => Buffer.byteLength(notice)))).toBeLessThan(8_000)
        expect(notices.map(decodeNotice).filter(Boolean)).toEqual([batch])
      }),
      { seed: 1 },
    )
  })
})

describe('the PostgreSQL bus', () => {
  const buses = []
  let database

  beforeAll(async () => {
    database = await createTestDatabase()
  })
  afterEach(() => Promise.all(buses.splice(0).map((bus) => bus.close())))
  afterAll(() => database.drop())

  async function startBus(heartbeatIntervalMs, databaseUrl = database.url) {
    const bus = createPostgresBus(databaseUrl, heartbeatIntervalMs)
    const observed = { bus, payloads: [], gapCount: 0, errorCount: 0 }
    await bus.start({
      onMessage: ({ payload }) => observed.payloads.push(payload),
      onGap: () => observed.gapCount++,
      onError: () => observed.errorCount++,
    })
    buses.push(bus)
    return observed
  }
  const sendNotice = (notice) => database.query('select pg_notify($1, $2)', [BUS_CHANNEL, notice])
  const notifyAsPeer = (fields) => sendNotice(encodeNotices(createBatch(fields))[0])

  it('delivers messages once each and in order, to the publisher too', async () => {
    const [sender, receiver] = [await startBus(), await startBus()]
    const payloads = Array.from({ length: 300 }, (_, index) => `${index}`.repeat(index))
    for (const payload of payloads) sender.bus.publish({ topic: 'topic', payload })
    await waitUntil(() => receiver.payloads.length >= payloads.length)
    expect([sender.payloads, receiver.payloads]).toEqual([payloads, payloads])
  })

  it('sends what is pending when it closes', async () => {
    const [sender, receiver] = [await startBus(), await startBus()]
    sender.bus.publish({ topic: 'topic', payload: 'last' })
    await sender.bus.close()
    expect(await waitUntil(() => receiver.payloads[0])).toBe('last')
  })

  it('reports a gap in a peer’s sequence', async () => {
    const receiver = await startBus(60_000)
    for (const sequence of [1, 2, 4])
      await notifyAsPeer({ sequence, messages: [{ topic: 'topic', payload: sequence }] })
    await waitUntil(() => receiver.payloads.includes(4))
    expect(receiver.gapCount).toBe(1)
  })

  it('reports a gap when a peer falls silent', async () => {
    const receiver = await startBus(10)
    await notifyAsPeer()
    expect(await waitUntil(() => receiver.gapCount)).toBe(1)
  })

  it('reports a second gap when a silent peer returns without what it published meanwhile', async () => {
    const proxy = await startDatabaseProxy(database.url)
    const receiver = await startBus(100)
    const sender = await startBus(10, proxy.url)
    proxy.stop()
    const gapCountDuringOutage = await waitUntil(() => receiver.gapCount)
    await proxy.start()
    await waitUntil(() => sender.gapCount)
    sender.bus.publish({ topic: 'topic', payload: 'after' })
    await waitUntil(() => receiver.payloads.includes('after'))
    proxy.stop()
    expect(receiver.gapCount).toBeGreaterThan(gapCountDuringOutage)
  })

  it('reconnects, and then reports a gap', async () => {
    const receiver = await startBus(10)
    await database.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [BUS_CHANNEL],
    )
    await waitUntil(() => receiver.gapCount)
    await notifyAsPeer({ messages: [{ topic: 'topic', payload: 'after' }] })
    expect(await waitUntil(() => receiver.payloads[0])).toBe('after')
  })

  it('reports a notice that it cannot read', async () => {
    const receiver = await startBus()
    await sendNotice('peer:0:not-base64-json')
    expect(await waitUntil(() => receiver.errorCount)).toBe(1)
  })
})
