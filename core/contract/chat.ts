import { object, string } from 'yup'

import { MAX_BUILD_CODE_LENGTH } from '../builds/code'
import { parseRoomId } from '../chat/room-id'
import { ALLOWS_BANNED, defineClientEvent, defineRoute } from './define'
import type { HunterSummary } from './hunter'
import { integerSchema, textSchema, uuidSchema } from './schemas'

export const MAX_MESSAGE_LENGTH = 500
export const MESSAGE_INTERVAL_MS = 1_000
export const MAX_MESSAGES_PER_MINUTE = 20
/** Counting stops here, so that a long absence costs no more than a short one. */
export const MAX_UNREAD_COUNT = 100
export const MAX_LISTED_CONVERSATIONS = 1_000
export const MAX_UPLOAD_BYTES = 3 * 1024 * 1024

const MAX_UPLOAD_BASE64_LENGTH = (MAX_UPLOAD_BYTES / 3) * 4

/** `hidden` awaits a moderator, `removed` was removed by one, and `erased` left with its sender. */
export type MessageStatus = 'visible' | 'hidden' | 'removed' | 'erased'

export interface Message {
  /** The `clientId` of the send that made it. */
  id: string
  roomId: string
  /** Counts from 1 in each room. A reader sees gaps where a blocked hunter wrote. */
  sequence: number
  /** Incremented by every later change, so the app can discard a stale copy. */
  version: number
  /** A notice's body continues its sender's name, as in "joined the party". */
  kind: 'text' | 'notice'
  /** Null once the account is deleted, and for a notice about nobody. */
  sender: HunterSummary | null
  status: MessageStatus
  /** Empty, like the two fields after it, unless the message is visible. */
  body: string
  buildCode: string | null
  uploadId: string | null
  sentAt: number
}

export interface RoomIdentity {
  id: string
  /** The other hunter of a direct room, unless their account is deleted. */
  peer: HunterSummary | null
  /** The guild's name, in a guild room. */
  groupName: string | null
}

export interface RoomSummary extends RoomIdentity {
  lastMessage: Message | null
  unreadCount: number
}

export interface RoomList {
  rooms: RoomSummary[]
  hasMoreConversations: boolean
}

/** A room as it stands for the hunter who joined it. */
export interface RoomDetails extends RoomIdentity {
  /** Null until the hunter has read a message here. */
  readSequence: number | null
  peerReadSequence: number
  isPeerBlocked: boolean
  /** A mute by the guild's officers. A mute in public rooms is on the account. */
  mutedUntil: number | null
  /** Null unless the hunter moderates this guild room; otherwise those who do not rank below them. */
  protectedUserIds: string[] | null
}

export interface MessagePage {
  /** In ascending sequence. */
  messages: Message[]
  hasOlder: boolean
}

export interface RoomSnapshot extends MessagePage {
  room: RoomDetails
  /** The `afterSequence` for the next join. */
  lastSequence: number
  /** True when `messages` is all that is new or changed since `afterSequence`, not a first page. */
  isCatchUp: boolean
}

export interface ReadReceipt {
  roomId: string
  userId: string
  sequence: number
}

export type ExportedMessage = Pick<
  Message,
  'id' | 'roomId' | 'status' | 'body' | 'buildCode' | 'sentAt'
>

export interface UploadedImage {
  pngBase64: string
  width: number
  height: number
}

export const chatErrors = {
  muted: 403,
  not_room_member: 403,
  recipient_blocked: 409,
  recipient_deleted: 410,
  invalid_image: 422,
  too_many_conversations: 429,
} as const

export const roomIdSchema = string()
  .required()
  .test({ name: 'room', skipAbsent: true, test: (roomId) => parseRoomId(roomId) !== null })
export const messageBodySchema = textSchema({ min: 0, max: MAX_MESSAGE_LENGTH, isMultiline: true })
const sequenceSchema = integerSchema(0, Number.MAX_SAFE_INTEGER)

export const outgoingMessageSchema = object({
  clientId: uuidSchema,
  roomId: roomIdSchema,
  body: messageBodySchema,
  buildCode: string().min(1).max(MAX_BUILD_CODE_LENGTH),
  uploadId: uuidSchema.optional(),
}).test('content', ({ body, buildCode, uploadId }) => Boolean(buildCode || (body && !uploadId)))

export const chatRoutes = {
  listRooms: defineRoute(
    'GET',
    '/rooms',
    object({ conversationLimit: integerSchema(1, MAX_LISTED_CONVERSATIONS) }),
  ).returns<RoomList>(),
  listMessages: defineRoute(
    'GET',
    '/rooms/:roomId/messages',
    object({ roomId: roomIdSchema, beforeSequence: sequenceSchema.optional() }),
  ).returns<MessagePage>(),
  /** The caller's own messages, newest first. `beforeId` is the last one of the previous page. */
  exportMessages: defineRoute(
    'GET',
    '/me/export/messages',
    object({ beforeId: uuidSchema.optional() }),
    ALLOWS_BANNED,
  ).returns<{ messages: ExportedMessage[]; hasOlder: boolean }>(),
  uploadImage: defineRoute(
    'PUT',
    '/uploads/:id',
    object({
      id: uuidSchema,
      roomId: roomIdSchema,
      pngBase64: string().required().max(MAX_UPLOAD_BASE64_LENGTH),
    }),
    { bodyLimitBytes: MAX_UPLOAD_BASE64_LENGTH + 1024 },
  ).returns(),
  getImage: defineRoute('GET', '/uploads/:id', object({ id: uuidSchema })).returns<UploadedImage>(),
}

export const chatClientEvents = {
  /** Returns the room's messages. In a public room it also starts their live delivery. */
  join: defineClientEvent(
    object({ roomId: roomIdSchema, afterSequence: sequenceSchema.optional() }),
  ).returns<RoomSnapshot>(),
  leave: defineClientEvent(object({ roomId: roomIdSchema })).returns(),
  send: defineClientEvent(outgoingMessageSchema).returns<Message>(),
  read: defineClientEvent(object({ roomId: roomIdSchema, messageId: uuidSchema })).returns(),
}

export interface ChatServerEvents {
  message: Message
  'message.update': Message
  read: ReadReceipt
  /** A block, membership or role changed what this hunter may see: load the rooms again. */
  'rooms.refresh': null
}
