import { array, object, string } from 'yup'

import { defineStoredValue } from './stored-value'

/** Catalog ids, newest first. */
export interface CompendiumHistory {
  bookmarkIds: string[]
  recentIds: string[]
}

const idListSchema = array(string().required()).required()

export const storedCompendiumHistory = defineStoredValue<CompendiumHistory>({
  key: 'compendium-history',
  version: 1,
  schema: object({ bookmarkIds: idListSchema, recentIds: idListSchema }),
})
