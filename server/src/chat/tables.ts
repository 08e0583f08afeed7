import type { Message } from '../../../core/contract/chat'

/** A room's row is created with its first message. */
export interface RoomRow {
  id: string
  lastSequence: number
  closedAt: number | null
}

/** One hunter's state in one room. It grants no access. */
export interface ParticipantRow {
  roomId: string
  userId: string
  readSequence: number | null
  /** In a direct room: when the last message that this hunter may see was sent. */
  conversationActiveAt: number | null
  mutedUntil: number | null
}

export interface MessageRow extends Omit<Message, 'sender'> {
  senderId: string | null
  /** Sent to a hunter who had blocked the sender, so only the sender ever sees it. */
  isWithheld: boolean
  /** The room's last sequence when the message last changed, which is how a catch-up finds it. */
  revisedSequence: number | null
}

export interface UploadRow {
  id: string
  uploaderId: string
  roomId: string
  png: Buffer
  width: number
  height: number
  /** Null once a message uses the upload. */
  expiresAt: number | null
}

export interface ChatTables {
  rooms: RoomRow
  roomParticipants: ParticipantRow
  messages: MessageRow
  uploads: UploadRow
}
