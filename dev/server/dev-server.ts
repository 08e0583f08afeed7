import { connectDatabase, migrateDatabase } from '../../server/src/database/connect'
import { createPostgresBus } from '../../server/src/database/postgres-bus'
import { createPostgresStorage } from '../../server/src/database/postgres-storage'
import type { Mail } from '../../server/src/kernel/ports'
import { createServer, type ServerOptions } from '../../server/src/server'
import { seedServer } from '../seed/seed'
import type { SeedContext } from '../seed/seed-context'
import { createLocalPushSender } from './local-push-sender'
import { createMemoryBus } from './memory-bus'
import { createMemoryStorage } from './memory-storage'
import { registerPanelRoutes } from './panel-routes'

interface DevServerOptions {
  host: string
  port: number
  /** Without one, the server keeps its data in memory. */
  databaseUrl?: string
  startSimulation?(seed: SeedContext): Promise<() => unknown>
}

interface DevServer {
  url: string
  close(): Promise<void>
}

async function openStorage(databaseUrl?: string): Promise<Pick<ServerOptions, 'storage' | 'bus'>> {
  if (!databaseUrl) return { storage: createMemoryStorage(), bus: createMemoryBus() }
  const database = connectDatabase(databaseUrl)
  await migrateDatabase(database)
  return { storage: createPostgresStorage(database), bus: createPostgresBus(databaseUrl) }
}

/** The real server with a mailbox, seed data and the panel's routes handed in. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port } = options
  const mails: Mail[] = []
  const pushSender = createLocalPushSender()
  const server = await createServer({
    ...(await openStorage(options.databaseUrl)),
    mailer: { send: async (mail) => void mails.push(mail) },
    pushSender,
    clock: Date,
    log: { level: 'warn' },
    corsOrigin: new RegExp(
      `^http://(localhost|127\\.0\\.0\\.1|${host.replaceAll('.', '\\.')}):\\d+$`,
    ),
  })

  async function populateServer(): Promise<{ seed: SeedContext; stopSimulation?: () => unknown }> {
    const seed = await seedServer(server.context, url)
    return { seed, stopSimulation: await options.startSimulation?.(seed) }
  }

  registerPanelRoutes(server.http, {
    mails,
    pushSender,
    getSeed: async () => (await population).seed,
    async reseed() {
      population = population.then(({ stopSimulation }) => stopSimulation?.()).then(populateServer)
      await population
    },
  })
  const url = await server.http.listen({ host, port })
  let population = populateServer()
  await population
  server.startTimers()

  return {
    url,
    async close() {
      await (await population).stopSimulation?.()
      await server.close()
    },
  }
}
