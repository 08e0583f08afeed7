import { MINUTE_MS } from '../common/time'
import { getLevel } from './levels'

export interface Reward {
  xp: number
  /** Shown to hunters as marks. */
  currency: number
}

export type HuntRewardOutcome = 'paid' | 'tooShort' | 'dailyCapReached'

export const HUNT_REWARD: Reward = { xp: 40, currency: 15 }
export const MIN_PAID_HUNT_MINUTES = 3
export const MAX_PAID_HUNTS_PER_DAY = 5

export function addReward(totals: Reward, reward: Reward): Reward & { level: number } {
  const xp = totals.xp + reward.xp
  return { xp, level: getLevel(xp), currency: totals.currency + reward.currency }
}

export function getHuntRewardOutcome(
  durationMs: number,
  paidHuntCountToday: number,
): HuntRewardOutcome {
  if (durationMs < MIN_PAID_HUNT_MINUTES * MINUTE_MS) return 'tooShort'
  return paidHuntCountToday < MAX_PAID_HUNTS_PER_DAY ? 'paid' : 'dailyCapReached'
}
