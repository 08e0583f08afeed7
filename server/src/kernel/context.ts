import type { FastifyBaseLogger } from 'fastify'

import type { AppNotification } from '../../../core/contract/notification'
import { createEvents, type Events } from '../realtime/events'
import type { Hub } from '../realtime/hub'
import type { Bus, Topic } from './bus'
import { callHooks, type ModuleHooks } from './module'
import type { Clock, Mailer, PushSender } from './ports'
import type { Storage, Stores } from './storage'
import type { TaskRunner } from './task-runner'

/** What a rule needs. Inside a transaction, events and notifications wait for the commit. */
export interface Context {
  stores: Stores
  clock: Clock
  events: Events
  log: FastifyBaseLogger
  /**
   * Runs `work` atomically, or as part of the transaction already open. `work` may run again after
   * a conflict, so it must use only `tx` and leave other side effects to `tx.afterCommit`.
   */
  transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result>
  /** Starts `task` after the commit, or at once outside a transaction. A failure is logged. */
  afterCommit(task: () => unknown): void
  notify(userId: string, notification: AppNotification): void
}

/** What a module is created with: the root context and this process's own resources. */
export interface ServerContext extends Context {
  hub: Hub
  mailer: Mailer
  pushSender: PushSender | undefined
  /** Every module. Empty until all of them have been created. */
  modules: readonly ModuleHooks[]
  subscribe: <Payload>(topic: Topic<Payload>, handler: (payload: Payload) => unknown) => void
}

interface ContextOptions {
  storage: Storage
  bus: Bus
  clock: Clock
  log: FastifyBaseLogger
  tasks: TaskRunner
  modules: readonly ModuleHooks[]
}

export function createContext({
  storage,
  bus,
  clock,
  log,
  tasks,
  modules,
}: ContextOptions): Context {
  function bindContext(scope: Pick<Context, 'stores' | 'afterCommit' | 'transaction'>): Context {
    return {
      ...scope,
      clock,
      log,
      events: createEvents((message) => scope.afterCommit(() => bus.publish(message))),
      notify(userId, notification) {
        scope.afterCommit(() =>
          callHooks(modules, (module) => module.notify?.(userId, notification)),
        )
      },
    }
  }

  return bindContext({
    stores: storage.stores,
    afterCommit: tasks.run,
    async transaction(work) {
      const committed = await storage.transaction(async (stores) => {
        const deferredTasks: (() => unknown)[] = []
        const tx: Context = bindContext({
          stores,
          afterCommit: (task) => deferredTasks.push(task),
          transaction: (nestedWork) => nestedWork(tx),
        })
        return { result: await work(tx), deferredTasks }
      })
      for (const task of committed.deferredTasks) tasks.run(task)
      return committed.result
    },
  })
}
