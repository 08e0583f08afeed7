import { isPublicRoom, parseRoomId, type RoomKind } from '../../../core/chat/room-id'
import { sumBy } from '../../../core/common/collections'
import type { Message, RoomSummary } from '../../../core/contract/chat'

/** Null when the summary alone cannot tell the new unread count, so the server must be asked. */
export function applyMessageToSummary(
  room: RoomSummary,
  message: Message,
  userId: string | undefined,
): RoomSummary | null {
  if (message.id === room.lastMessage?.id) return room
  if (message.sequence < (room.lastMessage?.sequence ?? 0)) return null
  const isUnread = message.kind === 'text' && message.sender?.id !== userId
  return { ...room, lastMessage: message, unreadCount: room.unreadCount + Number(isUnread) }
}

/** Null as for `applyMessageToSummary`. */
export function applyReadToSummary(room: RoomSummary, sequence: number): RoomSummary | null {
  return sequence >= (room.lastMessage?.sequence ?? 0) ? { ...room, unreadCount: 0 } : null
}

/** The count on the tab's badge, which excludes public rooms. */
export function countUnreadMessages(rooms: readonly RoomSummary[]): number {
  return sumBy(rooms, (room) => (isPublicRoom(room.id) ? 0 : room.unreadCount))
}

export function findRoomOfKind(
  rooms: readonly RoomSummary[],
  kind: RoomKind,
): RoomSummary | undefined {
  return rooms.find((room) => parseRoomId(room.id)?.kind === kind)
}

/** Direct rooms that have something to show, the latest first. */
export function listConversations(rooms: readonly RoomSummary[]): RoomSummary[] {
  return rooms
    .filter((room) => room.lastMessage && parseRoomId(room.id)?.kind === 'dm')
    .sort((a, b) => (b.lastMessage?.sentAt ?? 0) - (a.lastMessage?.sentAt ?? 0))
}
