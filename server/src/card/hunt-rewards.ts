import { addReward, getHuntRewardOutcome, getUtcDate, HUNT_REWARD } from '../../../core/progression'
import { updateHunter } from '../accounts/hunters'
import type { Context } from '../kernel/context'
import type { PaidHuntCountRow } from './tables'

interface CompletedHunt {
  userIds: readonly string[]
  durationMs: number
}

export async function getPaidHuntsToday(
  { stores, clock }: Context,
  userId: string,
): Promise<PaidHuntCountRow> {
  const utcDate = getUtcDate(clock.now())
  const row = await stores.paidHuntCounts.find(userId)
  return row && row.utcDate >= utcDate ? row : { userId, utcDate, huntCount: 0 }
}

/** Counts the hunt for each hunter and pays those who qualify. Call it once per hunt. */
export function recordCompletedHunt(
  context: Context,
  { userIds, durationMs }: CompletedHunt,
): Promise<void> {
  return context.transaction(async (tx) => {
    for (const hunter of await tx.stores.hunters.lock(userIds)) {
      const paidHunts = await getPaidHuntsToday(tx, hunter.id)
      const outcome = getHuntRewardOutcome(durationMs, paidHunts.huntCount)
      const huntsCompleted = hunter.huntsCompleted + 1
      if (outcome === 'paid') {
        await tx.stores.paidHuntCounts.put({ ...paidHunts, huntCount: paidHunts.huntCount + 1 })
        await updateHunter(tx, hunter.id, { huntsCompleted, ...addReward(hunter, HUNT_REWARD) })
      } else {
        await updateHunter(tx, hunter.id, { huntsCompleted })
      }
      tx.events.sendToHunters([hunter.id], 'hunt.reward', { outcome })
    }
  })
}
