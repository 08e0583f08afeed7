import { AsyncLocalStorage } from 'node:async_hooks'

import type { Storage, Stores } from '../../server/src/kernel/storage'
import { MemoryDatabase } from './memory-database'
import { createMemoryAccountsStores } from './stores/accounts'
import { createMemoryBuildsStores } from './stores/builds'
import { createMemoryCardStores } from './stores/card'
import { createMemoryChatStores } from './stores/chat'
import { createMemoryHuntStores } from './stores/hunt'
import { createMemoryKernelStores } from './stores/kernel'
import { createMemoryModerationStores } from './stores/moderation'
import { createMemorySocialStores } from './stores/social'

type StoreMethod = (...parameters: unknown[]) => Promise<unknown>

function createStores(database: MemoryDatabase): Stores {
  return {
    ...createMemoryKernelStores(database),
    ...createMemoryAccountsStores(database),
    ...createMemoryBuildsStores(database),
    ...createMemorySocialStores(database),
    ...createMemoryHuntStores(database),
    ...createMemoryChatStores(database),
    ...createMemoryModerationStores(database),
    ...createMemoryCardStores(database),
  }
}

/** Copies `target` with each method, at any depth, running as a transaction of its own. */
function withAutocommit<Target extends object>(
  target: Target,
  transaction: Storage['transaction'],
): Target {
  const entries = Object.entries(target).map(([name, member]: [string, object]) => [
    name,
    typeof member === 'function'
      ? (...parameters: unknown[]) =>
          transaction(() => (member as StoreMethod).apply(target, parameters))
      : withAutocommit(member, transaction),
  ])
  return Object.fromEntries(entries) as Target
}

/** Runs transactions one at a time, so its stores need no locks. */
export function createMemoryStorage(): Storage {
  const database = new MemoryDatabase()
  const stores = createStores(database)
  const currentTransaction = new AsyncLocalStorage<{ isOpen: boolean }>()
  let queue: Promise<unknown> = Promise.resolve()

  const transaction: Storage['transaction'] = async (work) => {
    // On PostgreSQL this mistake escapes the transaction and can exhaust the pool.
    if (currentTransaction.getStore()?.isOpen) {
      throw new Error('The root context was used inside a transaction; use its `tx` parameter')
    }
    const result = queue.then(async () => {
      const state = { isOpen: true }
      try {
        const value = await currentTransaction.run(state, () => work(stores))
        database.commit()
        return value
      } catch (error) {
        database.rollBack()
        throw error
      } finally {
        state.isOpen = false
      }
    })
    queue = result.catch(() => {})
    return result
  }

  return {
    stores: withAutocommit(stores, transaction),
    transaction,
    checkHealth: async () => {},
    close: async () => currentTransaction.disable(),
  }
}
