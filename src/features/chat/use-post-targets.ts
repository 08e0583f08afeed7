import type { RoomIdentity } from '../../../core/contract/chat'
import { findRoomOfKind, listConversations } from './room-list'
import { useRoomList } from './room-list-query'

/** The rooms that a build can be posted to, the likeliest first. */
export function usePostTargets(): RoomIdentity[] {
  const rooms = useRoomList().data?.rooms ?? []
  return [
    findRoomOfKind(rooms, 'party'),
    findRoomOfKind(rooms, 'guild'),
    ...listConversations(rooms).filter((room) => room.peer),
  ].filter((room) => room !== undefined)
}
