import { getDirectRoomId } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import { useUserId } from '../account/session-store'
import { useSocialQuery } from '../social/queries'
import { findRoomOfKind, listConversations } from './room-list'
import { useRoomList } from './room-list-query'

/** The rooms that a build can be posted to, the likeliest first. */
export function usePostTargets(): RoomIdentity[] {
  const userId = useUserId()
  const rooms = useRoomList().data?.rooms ?? []
  const friends = useSocialQuery('listFriends').data ?? []
  if (!userId) return []

  const targets = [
    findRoomOfKind(rooms, 'party'),
    findRoomOfKind(rooms, 'guild'),
    ...listConversations(rooms).filter((room) => room.peer),
    ...friends.map((peer) => ({ id: getDirectRoomId(userId, peer.id), peer, groupName: null })),
  ].filter((room) => room !== undefined)
  return [...new Map(targets.map((room) => [room.id, room])).values()]
}
