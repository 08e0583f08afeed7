import { randomUUID } from 'node:crypto'

import type { AddressedNotification } from '../../core/contract/notification'
import { createApiCaller, type ApiCaller } from '../../dev/client/http-caller'
import { createMemoryBus } from '../../dev/server/memory-bus'
import { createMemoryStorage } from '../../dev/server/memory-storage'
import type { NewHunter } from '../../server/src/accounts/hunters'
import { connectDatabase } from '../../server/src/database/connect'
import { createPostgresBus } from '../../server/src/database/postgres-bus'
import { createPostgresStorage } from '../../server/src/database/postgres-storage'
import { defineTopic, type BusListener } from '../../server/src/kernel/bus'
import type { ServerContext } from '../../server/src/kernel/context'
import type { Clock, Mail } from '../../server/src/kernel/ports'
import type { Stores } from '../../server/src/kernel/storage'
import { refreshPresence } from '../../server/src/realtime/module'
import { createServer, type Server, type ServerOptions } from '../../server/src/server'
import type { TestDatabase } from './database'
import { spawnServerProcess, type ServerProcess } from './server-process'
import { createTestHunter, type TestHunter } from './test-hunter'
import { waitUntil } from './wait-until'

const POOL_SIZE = 4
const barrierTopic = defineTopic<string>('test.barrier')

export interface BackendOptions extends Partial<Omit<ServerOptions, 'storage' | 'bus'>> {
  /** Without one, the servers share in-memory storage. */
  database?: TestDatabase
  serverCount?: number
}

export interface TestServer extends Server {
  url: string
}

/** One or more servers in this process. Their timers are off: `advanceTime` runs the sweeps. */
export interface TestBackend {
  /** `url`, `context`, `stores` and `call` (as a guest) are those of the first server. */
  url: string
  context: ServerContext
  stores: Stores
  call: ApiCaller
  servers: TestServer[]
  database: TestDatabase | undefined
  /** Stands still between calls of `advanceTime`, unless the `clock` option is a running one. */
  clock: Clock
  mails: Mail[]
  pushes: { pushToken: string; notification: AddressedNotification }[]
  createHunter(fields?: Partial<NewHunter>): Promise<TestHunter>
  createHunters(count: number, fields?: Partial<NewHunter>): Promise<TestHunter[]>
  /** Moves the clock, refreshes presence, and runs every sweep and purge on all servers at once. */
  advanceTime(durationMs: number): Promise<void>
  /** Resolves once background tasks have ended and every server has handled their bus messages. */
  settle(): Promise<void>
  /** Starts a release server process on the same database. `close` kills it. */
  spawnProcess(settings?: Record<string, string | undefined>): Promise<ServerProcess>
  close(): Promise<void>
}

export async function startBackend({
  database,
  serverCount = 1,
  ...overrides
}: BackendOptions = {}): Promise<TestBackend> {
  const startTime = Date.now()
  let offsetMs = 0
  const clock = { now: () => (overrides.clock?.now() ?? startTime) + offsetMs }
  const mails: TestBackend['mails'] = []
  const pushes: TestBackend['pushes'] = []
  const processes: ServerProcess[] = []
  const receivedBarriers: string[] = []
  const memoryStorage = createMemoryStorage()
  const memoryListeners = new Set<BusListener>()

  async function startServer(): Promise<TestServer> {
    const server = await createServer({
      storage: database
        ? createPostgresStorage(connectDatabase(database.url, POOL_SIZE))
        : memoryStorage,
      bus: database ? createPostgresBus(database.url) : createMemoryBus(memoryListeners),
      mailer: { send: async (mail) => void mails.push(mail) },
      pushSender: {
        send: async (pushToken, notification) => void pushes.push({ pushToken, notification }),
      },
      log: { level: 'error' },
      ...overrides,
      clock,
    })
    server.context.subscribe(barrierTopic, (id) => void receivedBarriers.push(id))
    return { ...server, url: await server.http.listen({ host: '127.0.0.1', port: 0 }) }
  }

  const firstServer = await startServer()
  const servers = [firstServer]
  while (servers.length < serverCount) servers.push(await startServer())
  const { url, context } = firstServer
  const waitForTasks = () => Promise.all(servers.map((server) => server.tasks.waitUntilIdle()))

  async function settle(): Promise<void> {
    await waitForTasks()
    const barrierId = randomUUID()
    for (const server of servers) server.context.events.publish(barrierTopic, barrierId)
    await waitUntil(
      () => receivedBarriers.filter((id) => id === barrierId).length === serverCount ** 2,
      'the bus to drain',
    )
    await waitForTasks()
  }

  const createHunter: TestBackend['createHunter'] = (fields) =>
    createTestHunter(context, firstServer, fields)

  return {
    url,
    context,
    stores: context.stores,
    call: createApiCaller(url),
    servers,
    database,
    clock,
    mails,
    pushes,
    settle,
    createHunter,
    createHunters: (count, fields) =>
      Promise.all(Array.from({ length: count }, () => createHunter(fields))),
    async advanceTime(durationMs) {
      await settle()
      offsetMs += durationMs
      await Promise.all(servers.map((server) => refreshPresence(server.context)))
      const modules = servers.flatMap((server) => server.context.modules)
      await Promise.all(modules.map((module) => module.sweep?.()))
      await Promise.all(modules.map((module) => module.purge?.()))
      await settle()
    },
    async spawnProcess(settings) {
      if (!database) throw new Error('spawnProcess() needs the `database` option')
      const serverProcess = await spawnServerProcess(database.url, {
        DATABASE_POOL_SIZE: String(POOL_SIZE),
        ...settings,
      })
      processes.push(serverProcess)
      return serverProcess
    },
    async close() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')))
      await Promise.all(servers.map((server) => server.close()))
    },
  }
}
