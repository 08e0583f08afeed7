import { ApiError } from '../../../core/contract/errors'
import type { HunterSummary } from '../../../core/contract/hunter'
import { MAX_BLOCKED_HUNTERS } from '../../../core/contract/social'
import { refreshRooms } from '../chat/rooms'
import type { Context } from '../kernel/context'
import { removeFriend } from './friends'
import { lockHunterPair } from './hunters'
import { closeInvites } from './invites/invites'

function refreshBlocker(context: Context, blockerId: string): void {
  context.events.sendToHunters([blockerId], 'social.refresh', ['listBlockedHunters', 'listInvites'])
  refreshRooms(context, [blockerId])
}

export async function listBlockedHunters(
  { stores }: Context,
  blockerId: string,
): Promise<HunterSummary[]> {
  const blockedIds = await stores.blocks.listBlockedIds(blockerId)
  const summaries = await stores.hunters.getSummaries(blockedIds)
  return blockedIds.flatMap((id) => summaries.get(id) ?? [])
}

/** To the blocked hunter, this is indistinguishable from being unfriended and left unanswered. */
export function blockHunter(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return context.transaction(async (tx) => {
    await lockHunterPair(tx, blockerId, blockedId)
    const blockedIds = await tx.stores.blocks.listBlockedIds(blockerId)
    if (blockedIds.includes(blockedId)) return
    if (blockedIds.length >= MAX_BLOCKED_HUNTERS) throw new ApiError('block_list_full')

    await tx.stores.blocks.insert({ blockerId, blockedId, createdAt: tx.clock.now() })
    await removeFriend(tx, blockerId, blockedId)
    await closeInvites(tx, { fromId: blockerId, toId: blockedId }, 'canceled')
    await tx.stores.invites.updatePending(
      { fromId: blockedId, toId: blockerId },
      { isWithheld: true },
    )
    refreshBlocker(tx, blockerId)
  })
}

export async function unblockHunter(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await context.stores.blocks.delete(blockerId, blockedId)
  refreshBlocker(context, blockerId)
}
