import { findPeerId } from '../../../core/chat/room-id'
import type { ClientEventInput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import type { Context } from '../kernel/context'
import { requireMessageAccess } from './members'

/** Marks the room read up to a message, and tells the reader's devices and a direct room's peer. */
export async function markRead(
  context: Context,
  userId: string,
  { roomId, messageId }: ClientEventInput<'read'>,
): Promise<void> {
  const { stores, events } = context
  const message = await requireMessageAccess(
    context,
    await stores.messages.findById(messageId),
    userId,
  )
  if (message.roomId !== roomId) throw new ApiError('not_found')
  // Reading one's own message would also mark an earlier, withheld one as read.
  if (message.senderId === userId) return

  const { sequence } = message
  if (!(await stores.roomParticipants.advanceReadSequence(roomId, userId, sequence))) return
  const peerId = findPeerId(roomId, userId)
  events.sendToHunters(peerId ? [userId, peerId] : [userId], 'read', { roomId, userId, sequence })
}
