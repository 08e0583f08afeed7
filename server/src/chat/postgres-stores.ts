import type { Database } from '../database/tables'
import { createMessageStore } from './postgres/message-store'
import { createParticipantStore } from './postgres/participant-store'
import { createRoomStore } from './postgres/room-store'
import { createUploadStore } from './postgres/upload-store'
import type { ChatStores } from './stores'

export function createChatStores(database: Database): ChatStores {
  return {
    rooms: createRoomStore(database),
    roomParticipants: createParticipantStore(database),
    messages: createMessageStore(database),
    uploads: createUploadStore(database),
  }
}
