import type {
  MessageRow,
  ParticipantRow,
  RoomRow,
  UploadRow,
} from '../../../server/src/chat/tables'
import { defineTable } from '../memory-database'
import { huntersTable } from './accounts'

export function getParticipantKey(roomId: string, userId: string): string {
  return `${roomId}/${userId}`
}

export const roomsTable = defineTable<RoomRow>((row) => row.id)
export const participantsTable = defineTable<ParticipantRow>(
  (row) => getParticipantKey(row.roomId, row.userId),
  [
    [roomsTable, (row) => row.roomId],
    [huntersTable, (row) => row.userId],
  ],
)
export const messagesTable = defineTable<MessageRow>(
  (row) => row.id,
  [[roomsTable, (row) => row.roomId]],
)
export const uploadsTable = defineTable<UploadRow>(
  (row) => row.id,
  [
    [roomsTable, (row) => row.roomId],
    [huntersTable, (row) => row.uploaderId],
  ],
)
