import { mixed, object } from 'yup'

import type { Account } from '../../core/contract/hunter'
import { getServices } from '../services'
import { defineStoredValue } from './stored-value'

const TOKEN_KEY = 'session-token'
const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens'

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

/** Tokens that were signed out on this phone, and that the server has yet to hear about. */
export const storedSignedOutTokens = {
  async read(): Promise<string[]> {
    const text = await getServices().secureStore.getItem(SIGNED_OUT_TOKENS_KEY)
    return text ? text.split(' ') : []
  },
  write(tokens: readonly string[]): Promise<void> {
    const { secureStore } = getServices()
    return tokens.length > 0
      ? secureStore.setItem(SIGNED_OUT_TOKENS_KEY, tokens.join(' '))
      : secureStore.removeItem(SIGNED_OUT_TOKENS_KEY)
  },
}

/** Removes every value whose key is scoped to `userId`: builds, the sync cursor, unsent chat text. */
export async function eraseStoredHunterData(userId: string): Promise<void> {
  const { keyValueStore } = getServices()
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.includes(userId))
  if (keys.length > 0) await keyValueStore.multiRemove(keys)
}
