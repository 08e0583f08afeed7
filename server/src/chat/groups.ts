import { getPartyRoomId } from '../../../core/chat/room-id'
import type { GroupKind } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import type { Context } from '../kernel/context'

export interface RoomMember {
  userId: string
  /** A member moderates those of lower authority. It is 0 outside guilds. */
  authority: number
}

export async function listGroupMembers(
  { stores }: Context,
  kind: GroupKind,
  groupId: string,
): Promise<RoomMember[]> {
  if (kind === 'guild') return []
  const party = await stores.parties.find(groupId)
  return party?.members.map(({ userId }) => ({ userId, authority: 0 })) ?? []
}

export async function listGroupRooms({ stores }: Context, userId: string): Promise<RoomIdentity[]> {
  const rooms: RoomIdentity[] = []
  const seat = await stores.parties.findMember(userId)
  if (seat) rooms.push({ id: getPartyRoomId(seat.partyId), peer: null, groupName: null })
  return rooms
}
