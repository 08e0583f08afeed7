import type { MessageStatus } from '../../../core/contract/chat'
import type { MessageRow, ParticipantRow, UploadRow } from './tables'

/** Unread messages are counted among this many of a room's latest, which bounds the rows read. */
export const UNREAD_WINDOW_LENGTH = 300

export type ParticipantChanges = Partial<
  Pick<ParticipantRow, 'conversationActiveAt' | 'mutedUntil'>
>

export interface RoomStore {
  getLastSequence(roomId: string): Promise<number>
  /** Locks the room until the transaction ends, and returns its last sequence. */
  lock(roomId: string): Promise<number>
  close(roomId: string, now: number): Promise<void>
  /** Closes the direct rooms in which the hunter is the only participant. */
  closeSoleConversations(userId: string, now: number): Promise<void>
  /** Also deletes the rooms' messages and uploads. */
  deleteClosedBefore(time: number): Promise<void>
}

export interface ParticipantStore {
  list(roomId: string, userIds: readonly string[]): Promise<ParticipantRow[]>
  upsert(roomId: string, userIds: readonly string[], changes: ParticipantChanges): Promise<void>
  /** False when the hunter had already read that far. */
  advanceReadSequence(roomId: string, userId: string, sequence: number): Promise<boolean>
  /** The hunter's direct rooms, most recently active first. */
  listConversationIds(userId: string, limit: number): Promise<string[]>
}

/** Both bounds are exclusive. */
export interface MessageRange {
  roomId: string
  /** Leaves out what is withheld from this hunter or was sent by one they block. */
  viewerId?: string
  afterSequence?: number
  beforeSequence?: number
  limit: number
}

export interface RoomOverview {
  lastMessage: MessageRow
  readSequence: number | null
  /** Other hunters' visible texts after `readSequence`, up to `MAX_UNREAD_COUNT`. */
  unreadCount: number
}

export interface AppendResult {
  sequence: number
  /** Who has blocked the sender, read in the same statement to hold the room's lock briefly. */
  blockerIds: string[]
}

export interface MessageStore {
  /**
   * Inserts the message under its room's next sequence, creating the room if needed and locking it
   * until the transaction ends. Undefined when the id is taken: the caller must then roll back.
   */
  append(message: Omit<MessageRow, 'sequence'>): Promise<AppendResult | undefined>
  findById(messageId: string): Promise<MessageRow | undefined>
  findByUploadId(uploadId: string): Promise<MessageRow | undefined>
  listByIds(messageIds: readonly string[]): Promise<MessageRow[]>
  /** The newest `limit` messages of the range, in ascending sequence. */
  listLatest(range: MessageRange): Promise<MessageRow[]>
  /** Messages up to `sequence` that changed once the room had reached it. */
  listRevised(
    roomId: string,
    viewerId: string,
    sequence: number,
    limit: number,
  ): Promise<MessageRow[]>
  /** The hunter's texts, newest first, then by descending id. */
  listBySender(
    senderId: string,
    filter: { roomIds?: readonly string[]; before?: MessageRow; limit: number },
  ): Promise<MessageRow[]>
  /** One for each of the rooms that holds a message which the viewer may see. */
  listOverviews(roomIds: readonly string[], viewerId: string): Promise<RoomOverview[]>
  /** Undefined when the message is missing or erased. */
  setStatus(
    messageId: string,
    status: MessageStatus,
    revisedSequence: number,
  ): Promise<MessageRow | undefined>
  /**
   * Detaches the sender from their newest `limit` messages, and erases those of `erasedKinds` and
   * any withheld. Returns the number detached.
   */
  anonymize(
    senderId: string,
    erasedKinds: readonly MessageRow['kind'][],
    limit: number,
  ): Promise<number>
}

export interface UploadStore {
  /** Does nothing when the id is taken. */
  insert(upload: UploadRow): Promise<void>
  findById(uploadId: string): Promise<UploadRow | undefined>
  /** Clears the expiry of an unused upload. False unless that hunter made it for that room. */
  tryClaim(uploadId: string, uploaderId: string, roomId: string): Promise<boolean>
  deleteExpired(now: number): Promise<void>
}

export interface ChatStores {
  rooms: RoomStore
  roomParticipants: ParticipantStore
  messages: MessageStore
  uploads: UploadStore
}
