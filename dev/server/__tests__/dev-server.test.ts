import { randomUUID } from 'node:crypto'
import axios from 'axios'

import { createTestDatabase } from '../../../test/server/database'
import { createApiCaller } from '../../client/http-caller'
import { startDevServer } from '../dev-server'

describe.each(['memory', 'PostgreSQL'])('the development server (%s)', (storeKind) => {
  let database, server

  beforeAll(async () => {
    if (storeKind === 'PostgreSQL') database = await createTestDatabase()
    server = await startDevServer({ host: '127.0.0.1', port: 0, databaseUrl: database?.url })
  })
  afterAll(async () => {
    await server?.close()
    await database?.drop()
  })

  async function signInAs(name) {
    const { data } = await axios.post(`${server.url}/dev/login`, { name })
    return { ...data.account, call: createApiCaller(server.url, data.token) }
  }

  it('shows a mailed code that signs in', async () => {
    const call = createApiCaller(server.url)
    const attemptId = randomUUID()
    await call('signIn', { email: 'warden@example.test', attemptId })
    const [{ code }] = (await axios.get(`${server.url}/dev/codes`)).data
    const { account } = await call('verifyCode', { attemptId, code, requestId: randomUUID() })
    expect(account.role).toBe('mod')
  })

  it('seeds a hunter with 30 marks', async () => {
    expect(await signInAs('wren')).toMatchObject({ currency: 30 })
  })

  it('seeds a full post that refuses a fifth hunter', async () => {
    const { call } = await signInAs('kestrel')
    const { id } = (await call('listPosts')).posts.find(({ status }) => status === 'full')
    await expect(call('joinPost', { id })).rejects.toMatchObject({ code: 'party_full' })
  })

  it('seeds a party of three whose leadership passes from Osprey to Heron', async () => {
    const [osprey, heron] = [await signInAs('osprey'), await signInAs('heron')]
    const { party } = await osprey.call('getHuntState')
    expect([party.leaderId, party.members.length]).toEqual([osprey.id, 3])
    await osprey.call('leaveParty', { partyId: party.id })
    expect((await heron.call('getHuntState')).party.leaderId).toBe(heron.id)
  })

  it('restores a streak of 3 when it reseeds', async () => {
    const checkIn = async () =>
      (await signInAs('kestrel')).call('checkIn', { requestId: randomUUID() })
    await checkIn()
    await axios.post(`${server.url}/dev/reseed`, {})
    expect((await checkIn()).account.streak).toBe(4)
  })
})
