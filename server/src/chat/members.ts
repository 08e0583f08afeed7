import { parseRoomId } from '../../../core/chat/room-id'
import { ApiError } from '../../../core/contract/errors'
import type { Context } from '../kernel/context'
import { listGroupMembers, type RoomMember } from './groups'
import type { MessageRow } from './tables'

/** Null for a public room. Members are read on every use, so a removal takes effect at once. */
export async function listRoomMembers(
  context: Context,
  roomId: string,
): Promise<RoomMember[] | null> {
  const address = parseRoomId(roomId)
  switch (address?.kind) {
    case 'world':
    case 'region':
      return null
    case 'guild':
    case 'party':
      return listGroupMembers(context, address.kind, address.groupId)
    case 'dm':
      return address.userIds.map((userId) => ({ userId, authority: 0 }))
    case undefined:
      return []
  }
}

/** Returns the room's members as `listRoomMembers` does, or throws `not_room_member`. */
export async function requireRoomAccess(
  context: Context,
  roomId: string,
  userId: string,
): Promise<RoomMember[] | null> {
  const members = await listRoomMembers(context, roomId)
  if (members?.every((member) => member.userId !== userId)) throw new ApiError('not_room_member')
  return members
}

/** Returns `message` if it was delivered to a room that the hunter may read, or throws. */
export async function requireMessageAccess(
  context: Context,
  message: MessageRow | undefined,
  userId: string,
): Promise<MessageRow> {
  if (!message || (message.isWithheld && message.senderId !== userId))
    throw new ApiError('not_found')
  await requireRoomAccess(context, message.roomId, userId)
  return message
}

/** Null unless the hunter moderates the room; otherwise the members who do not rank below them. */
export function listProtectedUserIds(
  members: RoomMember[] | null,
  userId: string,
): string[] | null {
  const authority = members?.find((member) => member.userId === userId)?.authority
  if (!members || !authority) return null
  return members.filter((member) => member.authority >= authority).map((member) => member.userId)
}
