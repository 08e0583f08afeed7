import { findPeerId, isPublicRoom, PUBLIC_ROOM_IDS } from '../../../core/chat/room-id'
import type { RoomList, RoomSummary } from '../../../core/contract/chat'
import type { Context } from '../kernel/context'
import { listGroupRooms } from './groups'
import { applyPendingErasures, loadHunters, toMessage } from './messages'

export async function listRooms(
  context: Context,
  userId: string,
  conversationLimit: number,
): Promise<RoomList> {
  const { messages, roomParticipants } = context.stores
  const [groupRooms, conversationIds] = await Promise.all([
    listGroupRooms(context, userId),
    roomParticipants.listConversationIds(userId, conversationLimit + 1),
  ])
  const roomIds = [
    ...PUBLIC_ROOM_IDS,
    ...groupRooms.map((room) => room.id),
    ...conversationIds.slice(0, conversationLimit),
  ]
  const overviews = await messages.listOverviews(roomIds, userId)
  const overviewsByRoomId = new Map(
    overviews.map((overview) => [overview.lastMessage.roomId, overview]),
  )
  const findHunter = await loadHunters(context, [
    ...conversationIds.map((roomId) => findPeerId(roomId, userId)),
    ...overviews.map((overview) => overview.lastMessage.senderId),
  ])
  const lastMessages = await applyPendingErasures(
    context,
    overviews.map((overview) => overview.lastMessage),
    findHunter,
  )
  const lastMessagesByRoomId = new Map(lastMessages.map((row) => [row.roomId, row]))

  function summarizeRoom(id: string): RoomSummary {
    const peer = findHunter(findPeerId(id, userId))
    const identity = groupRooms.find((room) => room.id === id) ?? { id, peer, groupName: null }
    const overview = overviewsByRoomId.get(id)
    const lastMessage = lastMessagesByRoomId.get(id)
    if (!overview || !lastMessage) return { ...identity, lastMessage: null, unreadCount: 0 }
    const { readSequence, unreadCount } = overview
    return {
      ...identity,
      lastMessage: toMessage(lastMessage, findHunter(lastMessage.senderId)),
      // A public room that the hunter has never read has nothing waiting for them.
      unreadCount: isPublicRoom(id) && readSequence === null ? 0 : unreadCount,
    }
  }

  return {
    rooms: roomIds.map(summarizeRoom),
    hasMoreConversations: conversationIds.length > conversationLimit,
  }
}
