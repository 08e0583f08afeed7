import { EventEmitter } from 'node:events'
import type { FastifyInstance } from 'fastify'

import { closeHttpApp, createHttpApp, type HttpOptions } from './http/app'
import { registerRoutes } from './http/routes'
import type { Bus, Topic } from './kernel/bus'
import { createContext, type ServerContext } from './kernel/context'
import { callHooks, type AnyModule } from './kernel/module'
import type { Clock, Mailer, PushSender } from './kernel/ports'
import type { Storage } from './kernel/storage'
import { createTaskRunner, type TaskRunner } from './kernel/task-runner'
import { createModules } from './modules'
import { Hub } from './realtime/hub'
import { PRESENCE_REFRESH_MS, refreshPresence } from './realtime/module'
import { attachSocketServer, type SocketServer } from './realtime/socket-server'

const SWEEP_INTERVAL_MS = 1_000
const PURGE_INTERVAL_MS = 60_000
const HEARTBEAT_INTERVAL_MS = 15_000

export interface ServerOptions extends HttpOptions {
  storage: Storage
  bus: Bus
  mailer: Mailer
  clock: Clock
  pushSender?: PushSender
}

export interface Server {
  http: FastifyInstance
  sockets: SocketServer
  context: ServerContext
  tasks: TaskRunner
  /** Starts the periodic work: sweeps, purges, presence and socket heartbeats. */
  startTimers(): void
  /** Finishes the work in progress, then closes the sockets, the bus and the storage. */
  close(): Promise<void>
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { storage, bus, mailer, clock, pushSender } = options
  const http = await createHttpApp(options)
  const tasks = createTaskRunner(http.log)
  const subscribers = new EventEmitter()
  const modules: AnyModule[] = []
  const context: ServerContext = {
    ...createContext({ storage, bus, clock, log: http.log, tasks, modules }),
    hub: new Hub(),
    mailer,
    pushSender,
    modules,
    subscribe<Payload>(topic: Topic<Payload>, handler: (payload: Payload) => unknown) {
      subscribers.on(topic.name, (payload: Payload) => tasks.run(() => handler(payload)))
    },
  }
  modules.push(...createModules(context))

  registerRoutes(http, context, modules)
  http.get('/health', async () => {
    await storage.checkHealth()
    return { status: 'ok' }
  })
  const sockets = attachSocketServer(http.server, context, modules, tasks)

  await bus.start({
    onMessage: ({ topic, payload }) => subscribers.emit(topic, payload),
    onGap() {
      for (const module of modules) tasks.run(() => module.onBusGap?.())
    },
    onError: (error) => http.log.warn({ err: error }, 'Event bus is disconnected'),
  })

  return {
    http,
    sockets,
    context,
    tasks,
    startTimers() {
      tasks.repeat(sockets.checkHeartbeats, HEARTBEAT_INTERVAL_MS)
      tasks.repeat(() => refreshPresence(context), PRESENCE_REFRESH_MS)
      for (const { sweep, purge } of modules) {
        if (sweep) tasks.repeat(sweep, SWEEP_INTERVAL_MS)
        if (purge) tasks.repeat(purge, PURGE_INTERVAL_MS)
      }
    },
    async close() {
      tasks.stopTimers()
      await Promise.all([closeHttpApp(http), sockets.close()])
      await tasks.waitUntilIdle()
      await callHooks(modules, (module) => module.close?.())
      await bus.close()
      await tasks.waitUntilIdle()
      await storage.close()
    },
  }
}
