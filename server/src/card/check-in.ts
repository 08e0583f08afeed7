import type { RouteOutput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import { addReward, getCheckInReward, getCheckInState, getUtcDate } from '../../../core/progression'
import { lockHunter, updateHunter } from '../accounts/hunters'
import { runOnce } from '../accounts/run-once'
import type { Context } from '../kernel/context'

export function recordCheckIn(
  context: Context,
  userId: string,
  requestId: string,
): Promise<RouteOutput<'checkIn'>> {
  return runOnce(context, { userId, requestId }, async (tx) => {
    const hunter = await lockHunter(tx, userId)
    const now = tx.clock.now()
    const { status, streak } = getCheckInState(hunter, now)
    if (status === 'done') throw new ApiError('already_checked_in')
    const reward = getCheckInReward(streak)
    const account = await updateHunter(tx, userId, {
      ...addReward(hunter, reward),
      streak,
      lastCheckIn: getUtcDate(now),
    })
    return { account, reward }
  })
}
