import { findPeerId } from '../../../core/chat/room-id'
import type { RouteInput, RouteOutput } from '../../../core/contract'
import { MAX_LISTED_CONVERSATIONS } from '../../../core/contract/chat'
import { ApiError } from '../../../core/contract/errors'
import type { ErasureRow } from '../accounts/tables'
import type { Context } from '../kernel/context'
import { listErasedKinds } from './messages'
import { refreshRooms } from './rooms'

export const EXPORT_PAGE_SIZE = 500
export const ANONYMIZED_MESSAGES_PER_BATCH = 50

export async function anonymizeMessageBatch(
  { stores }: Context,
  erasure: ErasureRow,
): Promise<{ hasMore: boolean }> {
  const messageCount = await stores.messages.anonymize(
    erasure.userId,
    listErasedKinds(erasure),
    ANONYMIZED_MESSAGES_PER_BATCH,
  )
  return { hasMore: messageCount === ANONYMIZED_MESSAGES_PER_BATCH }
}

/** Tells a deleted hunter's peers, and schedules the rooms that have none left for deletion. */
export async function leaveConversations(tx: Context, userId: string): Promise<void> {
  await tx.stores.rooms.closeSoleConversations(userId, tx.clock.now())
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
  { beforeId }: RouteInput<'exportMessages'>,
): Promise<RouteOutput<'exportMessages'>> {
  const before = beforeId ? await stores.messages.findById(beforeId) : undefined
  if (beforeId && before?.senderId !== userId) throw new ApiError('not_found')
  const rows = await stores.messages.listBySender(userId, { before, limit: EXPORT_PAGE_SIZE })
  return {
    // `isWithheld` stays out: it would tell the hunter who has blocked them.
    messages: rows.map(({ id, roomId, status, body, buildCode, sentAt }) => ({
      id,
      roomId,
      status,
      body,
      buildCode,
      sentAt,
    })),
    hasOlder: rows.length === EXPORT_PAGE_SIZE,
  }
}
