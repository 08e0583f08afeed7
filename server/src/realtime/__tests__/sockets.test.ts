import { once } from 'node:events'

import { SESSION_ENDED_CLOSE_CODE } from '../../../../core/contract/common'
import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { connectTestSocket } from '../../../../test/server/test-hunter'
import { waitUntil } from '../../../../test/server/wait-until'
import { encodeFrame } from '../frame-writer'
import { HEARTBEAT_BATCH_SIZE, MAX_FRAME_BYTES } from '../socket-server'
import { MAX_FRAMES_PER_HEARTBEAT, MAX_SOCKETS_PER_HUNTER } from '../socket-session'

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009
const ABNORMAL_CLOSE_CODE = 1006

describeOnPostgres('a socket', (backend) => {
  const connectSocket = async () => (await backend.createHunter()).connect()

  it.each([
    ['auth', { token: 'unknown' }],
    ['ping', {}],
  ])('is closed when its first frame is %s without a session', async (event, data) => {
    const socket = await connectTestSocket(backend.url)
    await expect(socket.request(event, data)).rejects.toMatchObject({ code: 'unauthorized' })
    expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE)
  })

  it.each([
    'not json',
    'null',
    '{"id":"1","event":"ping"}',
    '{"id":1,"event":"constructor"}',
    '{"id":1,"event":"ping","data":7}',
    '{"id":1,"event":"ping","data":{"text":"\\u0000"}}',
  ])('refuses the frame %s and stays open', async (frame) => {
    const socket = await connectSocket()
    socket.webSocket.send(frame)
    const [reply] = await once(socket.webSocket, 'message')
    expect(JSON.parse(reply).error.code).toBe('invalid_request')
    await expect(socket.request('ping')).resolves.toBeUndefined()
  })

  it('is closed by an oversized frame', async () => {
    const socket = await connectSocket()
    socket.webSocket.send('x'.repeat(MAX_FRAME_BYTES + 1))
    expect(await socket.closed).toBe(MESSAGE_TOO_BIG_CLOSE_CODE)
  })

  it('is limited in frames between heartbeats', async () => {
    const socket = await connectSocket()
    for (let index = 1; index < MAX_FRAMES_PER_HEARTBEAT; index++) await socket.request('ping')
    await expect(socket.request('ping')).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('is refused when its hunter has too many', async () => {
    const hunter = await backend.createHunter()
    await Promise.all(Array.from({ length: MAX_SOCKETS_PER_HUNTER }, () => hunter.connect()))
    await expect(hunter.connect()).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('is dropped when it stops reading', async () => {
    const socket = await connectSocket()
    const [connection] = backend.context.hub.listConnections()
    socket.webSocket.pause()
    const frame = encodeFrame(JSON.stringify({ id: null, data: 'x'.repeat(500_000) }))
    for (let index = 0; index < 100; index++) connection.sendFrame(frame)
    expect(connection.isOpen).toBe(false)
    socket.webSocket.terminate()
  })

  it('is dropped after missing a heartbeat', async () => {
    const socket = await connectSocket()
    backend.servers[0].sockets.checkHeartbeats()
    backend.servers[0].sockets.checkHeartbeats()
    expect(await socket.closed).toBe(ABNORMAL_CLOSE_CODE)
  })

  it('is pinged also when it is not in the first batch', async () => {
    const sockets = await Promise.all(
      Array.from({ length: HEARTBEAT_BATCH_SIZE + 1 }, () => connectTestSocket(backend.url)),
    )
    const pings = Promise.all(sockets.map(({ webSocket }) => once(webSocket, 'ping')))
    await backend.servers[0].sockets.checkHeartbeats()
    await expect(pings).resolves.toHaveLength(sockets.length)
  })

  it('stays open while it answers heartbeats', async () => {
    const socket = await connectSocket()
    for (let index = 0; index < 3; index++) {
      backend.servers[0].sockets.checkHeartbeats()
      await once(socket.webSocket, 'ping')
      await expect(socket.request('ping')).resolves.toBeUndefined()
    }
  })
})

describeOnEachStore(
  'delivery between servers',
  (backend) => {
    async function joinChannel() {
      const hunter = await backend.createHunter()
      const socket = await hunter.via(backend.servers[1]).connect()
      const { hub } = backend.servers[1].context
      for (const connection of hub.getHunterConnections(hunter.id)) hub.join(connection, 'channel')
      async function countEvents() {
        await backend.settle()
        await socket.request('ping')
        return socket.listReceived('builds.update').length
      }
      return { id: hunter.id, countEvents }
    }

    it('reaches a channel except for the excluded hunters', async () => {
      const [included, excluded] = [await joinChannel(), await joinChannel()]
      backend.context.events.sendToChannel('channel', 'builds.update', null, [excluded.id])
      expect([await included.countEvents(), await excluded.countEvents()]).toEqual([1, 0])
    })

    it('keeps presence current only while a hunter is connected', async () => {
      const [present, absent] = await backend.createHunters(2)
      const disconnectedAt = backend.clock.now()
      await present.via(backend.servers[1]).connect()
      await (await absent.connect()).close()
      await waitUntil(() => backend.context.hub.listUserIds().length === 0)
      await backend.advanceTime(60_000)
      const lastSeen = await backend.stores.presence.getLastSeen([present.id, absent.id])
      expect([lastSeen.get(present.id), lastSeen.get(absent.id)]).toEqual([
        backend.clock.now(),
        disconnectedAt,
      ])
    })
  },
  { serverCount: 2 },
)
