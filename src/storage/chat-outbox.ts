import { array, number, object, string } from 'yup'

import type { ClientEventInput } from '../../core/contract'
import { outgoingMessageSchema } from '../../core/contract/chat'
import { defineStoredValue, type StoredValue } from './stored-value'

export interface OutboxEntry {
  message: ClientEventInput<'send'>
  /** On the phone's clock. */
  queuedAt: number
  /** The sentence shown under a failed message. Null while it is waiting or being sent. */
  failure: string | null
}

const outboxSchema = array(
  object({
    message: outgoingMessageSchema,
    queuedAt: number().required(),
    failure: string().nullable().defined(),
  }),
).required()

export function getStoredOutbox(userId: string): StoredValue<OutboxEntry[]> {
  return defineStoredValue({ key: `chat-outbox/${userId}`, version: 1, schema: outboxSchema })
}
