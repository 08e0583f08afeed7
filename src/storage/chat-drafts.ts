import { array, object, string } from 'yup'

import { defineStoredValue, type StoredValue } from './stored-value'

export interface ChatDraft {
  roomId: string
  text: string
}

const draftsSchema = array(
  object({ roomId: string().required(), text: string().required() }),
).required()

export function getStoredChatDrafts(userId: string): StoredValue<ChatDraft[]> {
  return defineStoredValue({ key: `chat-drafts/${userId}`, version: 1, schema: draftsSchema })
}
