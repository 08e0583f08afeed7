import type {
  ChatStores,
  ParticipantStore,
  RoomStore,
  UploadStore,
} from '../../../server/src/chat/stores'
import type { ParticipantRow } from '../../../server/src/chat/tables'
import type { MemoryDatabase } from '../memory-database'
import { createMessageStore } from './chat-messages'
import { getParticipantKey, participantsTable, roomsTable, uploadsTable } from './chat-tables'

function createRoomStore(database: MemoryDatabase): RoomStore {
  const rooms = database.open(roomsTable)
  const participants = database.open(participantsTable)
  const getLastSequence = async (roomId: string) => rooms.get(roomId)?.lastSequence ?? 0
  return {
    getLastSequence,
    lock: getLastSequence,
    close: async (roomId, now) => void rooms.update(roomId, { closedAt: now }),
    async closeSoleConversations(userId, now) {
      const conversations = participants.list(
        (row) => row.userId === userId && row.conversationActiveAt !== null,
      )
      for (const { roomId } of conversations) {
        const peer = participants.find((row) => row.roomId === roomId && row.userId !== userId)
        if (!peer) rooms.update(roomId, { closedAt: now })
      }
    },
    deleteClosedBefore: async (time) =>
      void rooms.deleteWhere((row) => row.closedAt !== null && row.closedAt < time),
  }
}

function createParticipantStore(database: MemoryDatabase): ParticipantStore {
  const participants = database.open(participantsTable)
  const getOrDefault = (roomId: string, userId: string): ParticipantRow =>
    participants.get(getParticipantKey(roomId, userId)) ?? {
      roomId,
      userId,
      readSequence: null,
      conversationActiveAt: null,
      mutedUntil: null,
    }
  return {
    list: async (roomId, userIds) =>
      participants.getMany(userIds.map((userId) => getParticipantKey(roomId, userId))),
    async upsert(roomId, userIds, changes) {
      for (const userId of userIds)
        participants.put({ ...getOrDefault(roomId, userId), ...changes })
    },
    async advanceReadSequence(roomId, userId, readSequence) {
      const participant = getOrDefault(roomId, userId)
      if ((participant.readSequence ?? 0) >= readSequence) return false
      participants.put({ ...participant, readSequence })
      return true
    },
    listConversationIds: async (userId, limit) =>
      participants
        .list((row) => row.userId === userId && row.conversationActiveAt !== null)
        .sort((a, b) => Number(b.conversationActiveAt) - Number(a.conversationActiveAt))
        .slice(0, limit)
        .map((row) => row.roomId),
  }
}

function createUploadStore(database: MemoryDatabase): UploadStore {
  const uploads = database.open(uploadsTable)
  return {
    insert: async (upload) => void uploads.tryInsert(upload),
    findById: async (uploadId) => uploads.get(uploadId),
    async tryClaim(uploadId, uploaderId, roomId) {
      const upload = uploads.get(uploadId)
      const isClaimable =
        upload?.uploaderId === uploaderId && upload.roomId === roomId && upload.expiresAt !== null
      if (isClaimable) uploads.update(uploadId, { expiresAt: null })
      return isClaimable
    },
    deleteExpired: async (now) =>
      void uploads.deleteWhere((row) => row.expiresAt !== null && row.expiresAt <= now),
  }
}

export function createMemoryChatStores(database: MemoryDatabase): ChatStores {
  return {
    rooms: createRoomStore(database),
    roomParticipants: createParticipantStore(database),
    messages: createMessageStore(database),
    uploads: createUploadStore(database),
  }
}
