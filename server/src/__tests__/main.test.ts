import { randomUUID } from 'node:crypto'

import { createApiCaller } from '../../../dev/client/http-caller'
import { createBuild } from '../../../test/builds/loadouts'
import { startBackend } from '../../../test/server/backend'
import { createTestDatabase } from '../../../test/server/database'
import { startDatabaseProxy } from '../../../test/server/database-proxy'
import { spawnServerProcess } from '../../../test/server/server-process'

const SERVICE_RESTART_CLOSE_CODE = 1012

describe('the release server', () => {
  let database, proxy, backend, first, second

  beforeAll(async () => {
    database = await createTestDatabase()
    await database.query('drop schema public cascade; create schema public')
    proxy = await startDatabaseProxy(database.url)
    const settings = { DATABASE_POOL_SIZE: '3' }
    ;[first, second] = await Promise.all([
      spawnServerProcess(proxy.url, settings),
      spawnServerProcess(database.url, settings),
    ])
    backend = await startBackend({ database, clock: Date })
  })
  afterAll(async () => {
    await Promise.all([first?.stop('SIGKILL'), second?.stop('SIGKILL'), backend?.close()])
    proxy.stop()
    await database.drop()
  })

  const getHealthStatus = async ({ url }) => (await fetch(`${url}/health`)).status

  it('migrates an empty database when two processes start together', async () => {
    expect(await Promise.all([first, second].map(getHealthStatus))).toEqual([200, 200])
  })

  it('stops with a line that names a missing setting', async () => {
    await expect(backend.spawnProcess({ MAIL_FROM: undefined })).rejects.toThrow(
      /code 1: MAIL_FROM must be set to .+\n$/,
    )
  })

  it('signs in over SMTP without logging the address, code or token', async () => {
    const { email, id } = await backend.createHunter()
    const attemptId = randomUUID()
    await createApiCaller(first.url)('signIn', { email, attemptId })
    const code = await first.mailbox.takeCode(email)
    const { token, account } = await createApiCaller(second.url)('verifyCode', {
      attemptId,
      code,
      requestId: randomUUID(),
    })
    expect(account.id).toBe(id)
    for (const secret of [email, code, token])
      expect(first.getOutput() + second.getOutput()).not.toContain(secret)
  })

  it('reports mail that the SMTP server refuses, also to a repeat of the request', async () => {
    const input = { email: 'refused@example.test', attemptId: randomUUID() }
    await expect(createApiCaller(first.url)('signUp', input)).rejects.toMatchObject({
      code: 'mail_failed',
    })
    await expect(createApiCaller(first.url)('signUp', input)).rejects.toMatchObject({
      code: 'mail_failed',
    })
  })

  it('delivers an event to a socket that another process holds', async () => {
    const hunter = await backend.createHunter()
    const socket = await hunter.via(second).connect()
    await hunter.via(first).call('pushBuilds', { builds: [createBuild()] })
    expect(await socket.waitFor('builds.update')).toBeNull()
  })

  it('recovers from a database outage, and tells its sockets to resync', async () => {
    const hunter = (await backend.createHunter()).via(first)
    const socket = await hunter.connect()
    proxy.stop()
    await expect(hunter.call('getAccount')).rejects.toMatchObject({ code: 'unavailable' })
    expect(await getHealthStatus(first)).toBe(503)
    await proxy.start()
    await socket.waitFor('resync')
    expect(await hunter.call('getAccount')).toMatchObject({ id: hunter.id })
  })

  it('drains when the SIGTERM goes to `npm start`', async () => {
    const server = await spawnServerProcess(database.url, {}, ['npm', 'start'])
    expect(await server.stop('SIGTERM')).toBe(0)
  })

  it('finishes a request in progress on SIGTERM, also when the signal repeats', async () => {
    const server = await backend.spawnProcess()
    const hunter = (await backend.createHunter()).via(server)
    const socket = await hunter.connect()

    const { reply, exitCode } = await backend.context.transaction(async (tx) => {
      await tx.stores.hunters.lock([hunter.id])
      const reply = hunter.call('pushBuilds', { builds: [createBuild()] })
      await database.waitForBlockedQuery()
      const exitCode = server.stop('SIGTERM')
      expect(await socket.closed).toBe(SERVICE_RESTART_CLOSE_CODE)
      server.child.kill('SIGTERM')
      return { reply, exitCode }
    })
    expect(await reply).toHaveProperty('cursor')
    expect(await exitCode).toBe(0)
  })
})
