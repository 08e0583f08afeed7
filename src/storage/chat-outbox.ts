import { array, number, object, string } from 'yup'

import type { ClientEventInput } from '../../core/contract'
import { outgoingMessageSchema } from '../../core/contract/chat'
import { defineStoredValue, type StoredValue } from './stored-value'

const FAILURE_CAUSES = ['transient', 'room', 'content'] as const

export interface SendFailure {
  /** The sentence shown under the message. */
  reason: string
  /** A retry can succeed at once, only once the hunter may write in the room, or never. */
  cause: (typeof FAILURE_CAUSES)[number]
}

export interface OutboxEntry {
  message: ClientEventInput<'send'>
  /** On the phone's clock. */
  queuedAt: number
  /** Null while the message is waiting or being sent. */
  failure: SendFailure | null
}

const entrySchema = object({
  message: outgoingMessageSchema,
  queuedAt: number().required(),
  failure: object({
    reason: string().required(),
    cause: string().oneOf(FAILURE_CAUSES).required(),
  }).nullable(),
})

/** Version 1 stored only the reason. A retry asks the server for the cause. */
function migrateFromVersion1(value: unknown): OutboxEntry[] {
  const schema = entrySchema.omit(['failure']).shape({ failure: string().nullable().defined() })
  return array(schema)
    .required()
    .validateSync(value)
    .map(({ failure: reason, ...entry }) => ({
      ...entry,
      failure: reason ? { reason, cause: 'transient' } : null,
    }))
}

export function getStoredOutbox(userId: string): StoredValue<OutboxEntry[]> {
  return defineStoredValue<OutboxEntry[]>({
    key: `chat-outbox/${userId}`,
    version: 2,
    schema: array(entrySchema).required(),
    migrations: { 1: migrateFromVersion1 },
  })
}
