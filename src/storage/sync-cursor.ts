import { number } from 'yup'

import { defineStoredValue, type StoredValue } from './stored-value'

export function getStoredSyncCursor(userId: string): StoredValue<number> {
  return defineStoredValue({
    key: `sync-cursor/${userId}`,
    version: 1,
    schema: number().required(),
  })
}
