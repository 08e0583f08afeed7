import { isPublicRoom, parseRoomId } from '../../../core/chat/room-id'
import type { RoomDetails } from '../../../core/contract/chat'
import type { Account, HunterSummary } from '../../../core/contract/hunter'

export type WriteRestriction =
  | { kind: 'muted'; isPublic: boolean; remainingMs: number }
  | { kind: 'peerBlocked'; peer: HunterSummary }
  | { kind: 'peerDeleted' }

/** Null when the hunter may write in `room`. */
export function findWriteRestriction(
  room: RoomDetails,
  account: Account,
  now: number,
): WriteRestriction | null {
  const { id, peer } = room
  const isPublic = isPublicRoom(id)
  const { mutedUntil } = isPublic ? account : room
  if (mutedUntil !== null && mutedUntil > now)
    return { kind: 'muted', isPublic, remainingMs: mutedUntil - now }
  if (peer && room.isPeerBlocked) return { kind: 'peerBlocked', peer }
  if (!peer && parseRoomId(id)?.kind === 'dm') return { kind: 'peerDeleted' }
  return null
}
