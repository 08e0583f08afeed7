import { findPeerId } from '../../../core/chat/room-id'
import { MAX_LISTED_CONVERSATIONS } from '../../../core/contract/chat'
import type { Context } from '../kernel/context'
import { refreshRooms } from './rooms'

export async function anonymizeMessages(
  tx: Context,
  userId: string,
  shouldEraseText: boolean,
): Promise<void> {
  await tx.stores.messages.anonymize(userId, shouldEraseText ? ['notice', 'text'] : ['notice'])
  const roomIds = await tx.stores.roomParticipants.listConversationIds(
    userId,
    MAX_LISTED_CONVERSATIONS,
  )
  refreshRooms(
    tx,
    roomIds.flatMap((roomId) => findPeerId(roomId, userId) ?? []),
  )
}

export async function exportMessages(
  { stores }: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const rows = await stores.messages.listBySender(userId)
  // `isWithheld` stays out: it would tell the hunter who has blocked them.
  return {
    messages: rows.map(({ roomId, status, body, buildCode, sentAt }) => ({
      roomId,
      status,
      body,
      buildCode,
      sentAt,
    })),
  }
}
