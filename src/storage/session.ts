import { mixed, object } from 'yup'

import type { Account } from '../../core/contract/hunter'
import { getServices } from '../services'
import { defineStoredValue } from './stored-value'

const TOKEN_KEY = 'session-token'

function isAccount(value: unknown): value is Account {
  return typeof value === 'object' && value !== null && 'id' in value && 'equipped' in value
}

/** Absent until the hunter has left Welcome. `account` is null for a guest. */
export const storedSession = defineStoredValue({
  key: 'session',
  version: 1,
  schema: object({ account: mixed(isAccount).nullable().defined() }),
})

export const storedToken = {
  read: (): Promise<string | null> => getServices().secureStore.getItem(TOKEN_KEY),
  write: (token: string): Promise<void> => getServices().secureStore.setItem(TOKEN_KEY, token),
  remove: (): Promise<void> => getServices().secureStore.removeItem(TOKEN_KEY),
}
