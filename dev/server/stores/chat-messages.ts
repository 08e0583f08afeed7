import { MAX_UNREAD_COUNT } from '../../../core/contract/chat'
import { UNREAD_WINDOW_LENGTH, type MessageStore } from '../../../server/src/chat/stores'
import type { MessageRow } from '../../../server/src/chat/tables'
import type { MemoryDatabase } from '../memory-database'
import { blocksTable } from './accounts'
import { getParticipantKey, messagesTable, participantsTable, roomsTable } from './chat-tables'

function compareNewestFirst(left: MessageRow, right: MessageRow): number {
  return right.sentAt - left.sentAt || right.id.localeCompare(left.id)
}

export function createMessageStore(database: MemoryDatabase): MessageStore {
  const messages = database.open(messagesTable)
  const rooms = database.open(roomsTable)
  const participants = database.open(participantsTable)
  const blocks = database.open(blocksTable)

  const isShownTo = ({ isWithheld, senderId }: MessageRow, viewerId: string): boolean =>
    (!isWithheld || senderId === viewerId) && !blocks.get(`${viewerId}:${senderId}`)
  const listInRoom = (roomId: string, viewerId?: string): MessageRow[] =>
    messages
      .list((row) => row.roomId === roomId && (!viewerId || isShownTo(row, viewerId)))
      .sort((a, b) => a.sequence - b.sequence)

  return {
    async append(message) {
      const room = rooms.get(message.roomId) ?? {
        id: message.roomId,
        lastSequence: 0,
        closedAt: null,
      }
      const sequence = room.lastSequence + 1
      rooms.put({ ...room, lastSequence: sequence })
      if (!messages.tryInsert({ ...message, sequence })) return undefined
      const senderBlocks = blocks.list((block) => block.blockedId === message.senderId)
      return { sequence, blockerIds: senderBlocks.map((block) => block.blockerId) }
    },
    findById: async (messageId) => messages.get(messageId),
    findByUploadId: async (uploadId) => messages.find((row) => row.uploadId === uploadId),
    listByIds: async (messageIds) => messages.getMany(messageIds),
    listLatest: async ({ roomId, viewerId, afterSequence = 0, beforeSequence = Infinity, limit }) =>
      listInRoom(roomId, viewerId)
        .filter((row) => row.sequence > afterSequence && row.sequence < beforeSequence)
        .slice(-limit),
    listRevised: async (roomId, viewerId, sequence, limit) =>
      listInRoom(roomId, viewerId)
        .filter((row) => row.sequence <= sequence && (row.revisedSequence ?? -1) >= sequence)
        .slice(0, limit),
    listBySender: async (senderId, { roomIds, before, limit }) =>
      messages
        .list((row) => row.senderId === senderId && row.kind === 'text')
        .filter((row) => roomIds?.includes(row.roomId) ?? true)
        .filter((row) => !before || compareNewestFirst(before, row) < 0)
        .sort(compareNewestFirst)
        .slice(0, limit),
    listOverviews: async (roomIds, viewerId) =>
      roomIds.flatMap((roomId) => {
        const rows = listInRoom(roomId, viewerId)
        const lastMessage = rows.at(-1)
        if (!lastMessage) return []
        const readSequence =
          participants.get(getParticipantKey(roomId, viewerId))?.readSequence ?? null
        const unreadRows = rows
          .filter((row) => row.sequence > lastMessage.sequence - UNREAD_WINDOW_LENGTH)
          .filter((row) => row.sequence > (readSequence ?? 0) && row.senderId !== viewerId)
          .filter((row) => row.kind === 'text' && row.status === 'visible')
        return {
          lastMessage,
          readSequence,
          unreadCount: Math.min(unreadRows.length, MAX_UNREAD_COUNT),
        }
      }),
    async setStatus(messageId, status, revisedSequence) {
      const row = messages.get(messageId)
      if (!row || row.status === 'erased') return undefined
      return messages.put({ ...row, status, revisedSequence, version: row.version + 1 })
    },
    async anonymize(senderId, erasedKinds, limit) {
      const rows = messages
        .list((row) => row.senderId === senderId)
        .sort(compareNewestFirst)
        .slice(0, limit)
      for (const row of rows) {
        if (row.isWithheld || erasedKinds.includes(row.kind)) {
          messages.update(row.id, { status: 'erased', body: '', buildCode: null })
        }
        messages.update(row.id, {
          senderId: null,
          uploadId: null,
          version: row.version + 1,
          revisedSequence: rooms.get(row.roomId)?.lastSequence,
        })
      }
      return rows.length
    },
  }
}
