import type { GroupKind } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import type { Context } from '../kernel/context'

export interface RoomMember {
  userId: string
  /** A member moderates those of lower authority. It is 0 outside guilds. */
  authority: number
}

export async function listGroupMembers(
  _context: Context,
  _kind: GroupKind,
  _groupId: string,
): Promise<RoomMember[]> {
  return []
}

export async function listGroupRooms(_context: Context, _userId: string): Promise<RoomIdentity[]> {
  return []
}
