import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'

import { createAccountsStores } from '../accounts/postgres-stores'
import { createBuildsStores } from '../builds/postgres-stores'
import { createCardStores } from '../card/postgres-stores'
import { createChatStores } from '../chat/postgres-stores'
import { createHuntStores } from '../hunt/postgres-stores'
import { createKernelStores } from '../kernel/postgres-stores'
import type { Storage, Stores } from '../kernel/storage'
import { createModerationStores } from '../moderation/postgres-stores'
import { createSocialStores } from '../social/postgres-stores'
import { isTransactionConflict } from './errors'
import type { Database } from './tables'

const MAX_TRANSACTION_ATTEMPTS = 5
const RETRY_JITTER_MS = 20

function createStores(database: Database): Stores {
  return {
    ...createKernelStores(database),
    ...createAccountsStores(database),
    ...createBuildsStores(database),
    ...createSocialStores(database),
    ...createHuntStores(database),
    ...createChatStores(database),
    ...createModerationStores(database),
    ...createCardStores(database),
  }
}

export function createPostgresStorage(database: Database): Storage {
  return {
    stores: createStores(database),
    async transaction(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await database.transaction().execute((tx) => work(createStores(tx)))
        } catch (error) {
          if (attempt === MAX_TRANSACTION_ATTEMPTS || !isTransactionConflict(error)) throw error
          await sleep(Math.random() * RETRY_JITTER_MS * attempt)
        }
      }
    },
    async checkHealth() {
      await sql`select 1`.execute(database)
    },
    close: () => database.destroy(),
  }
}
