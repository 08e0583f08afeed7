import { getPartyRoomId } from '../../../../core/chat/room-id'
import { closeRoom, postNotice } from '../../chat/rooms'
import type { Context } from '../../kernel/context'

/** The chat shows `text` after the name of the hunter `actorId`. */
export function postPartyNotice(
  tx: Context,
  partyId: string,
  actorId: string | null,
  text: string,
): Promise<void> {
  return postNotice(tx, getPartyRoomId(partyId), actorId, text)
}

export function closePartyRoom(tx: Context, partyId: string): Promise<void> {
  return closeRoom(tx, getPartyRoomId(partyId))
}
