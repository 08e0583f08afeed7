import type { Database } from '../database/tables'
import { createBlockStore } from './postgres/block-store'
import { createErasureStore } from './postgres/erasure-store'
import { createHunterStore } from './postgres/hunter-store'
import { createRequestReceiptStore } from './postgres/request-receipt-store'
import { createSessionStore } from './postgres/session-store'
import { createSignInAttemptStore } from './postgres/sign-in-attempt-store'
import type { AccountsStores } from './stores'

export function createAccountsStores(database: Database): AccountsStores {
  return {
    hunters: createHunterStore(database),
    sessions: createSessionStore(database),
    signInAttempts: createSignInAttemptStore(database),
    blocks: createBlockStore(database),
    requestReceipts: createRequestReceiptStore(database),
    accountErasures: createErasureStore(database),
  }
}
