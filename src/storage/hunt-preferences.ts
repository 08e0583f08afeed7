import { object, string, type InferType } from 'yup'

import { hunterRankSchema, regionSchema } from '../../core/contract/hunter'
import { defineStoredValue } from './stored-value'

const schema = object({
  /** Null for any quest. */
  questId: string().nullable().defined(),
  /** Null for the hunter's home region. */
  region: regionSchema.nullable(),
  soloRank: hunterRankSchema.nullable(),
  /** The last ticket whose match or timeout the hunter has seen. */
  acknowledgedTicketId: string().nullable().defined(),
})

export type HuntPreferences = InferType<typeof schema>

export const storedHuntPreferences = defineStoredValue({
  key: 'hunt-preferences',
  version: 1,
  schema,
})
