import { SESSION_ENDED_CLOSE_CODE } from '../../../../core/contract/common'
import { describeOnEachStore } from '../../../../test/server/suite'
import { connectTestSocket } from '../../../../test/server/test-hunter'
import { deleteAccount } from '../deletion'
import { createSession, SESSION_LIFETIME_MS } from '../sessions'

describeOnEachStore(
  'sessions',
  (backend) => {
    it('refuses a token after signing out', async () => {
      const hunter = await backend.createHunter()
      await hunter.call('signOut')
      await expect(hunter.call('getAccount')).rejects.toMatchObject({ code: 'unauthorized' })
    })

    it('closes only the signed-out session’s sockets, on any server', async () => {
      const hunter = await backend.createHunter()
      const socket = await hunter.via(backend.servers[1]).connect()
      const otherSession = await createSession(backend.context, hunter.id)
      const otherSocket = await connectTestSocket(backend.servers[1].url, otherSession.token)
      await hunter.call('signOut')
      expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE)
      await expect(otherSocket.request('ping')).resolves.toBeUndefined()
    })

    it('expires an unused session and closes its socket', async () => {
      const hunter = await backend.createHunter()
      const socket = await hunter.connect()
      await backend.advanceTime(SESSION_LIFETIME_MS)
      await expect(hunter.call('getAccount')).rejects.toMatchObject({ code: 'unauthorized' })
      expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE)
    })

    it('extends a session that is in use', async () => {
      const hunter = await backend.createHunter()
      await backend.advanceTime(SESSION_LIFETIME_MS - 1)
      await hunter.call('getAccount')
      await backend.advanceTime(SESSION_LIFETIME_MS - 1)
      expect(await hunter.call('getAccount')).toMatchObject({ id: hunter.id })
    })

    it('gives each of many simultaneous callers their own account', async () => {
      const hunters = await backend.createHunters(20)
      const accounts = await Promise.all(hunters.map((hunter) => hunter.call('getAccount')))
      expect(accounts.map(({ id }) => id)).toEqual(hunters.map(({ id }) => id))
    })

    it('ends with the account', async () => {
      const hunter = await backend.createHunter()
      const socket = await hunter.connect()
      await deleteAccount(backend.servers[1].context, hunter.id, { eraseMessages: false })
      expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE)
      await expect(hunter.connect()).rejects.toMatchObject({ code: 'unauthorized' })
    })
  },
  { serverCount: 2 },
)
