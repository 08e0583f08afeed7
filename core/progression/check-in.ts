import { DAY_MS } from '../common/time'
import type { Reward } from './rewards'
import { getUtcDate } from './utc-day'

const CHECK_IN_XP = 50
const CURRENCY_PER_STREAK_DAY = 10
/** The reward stops growing at this streak. */
export const REWARD_WEEK_DAYS = 7

export interface CheckInHistory {
  streak: number
  /** A UTC date as YYYY-MM-DD. */
  lastCheckIn: string | null
}

interface CheckInState {
  status: 'first' | 'due' | 'lapsed' | 'done'
  /** The streak once today's check-in is made. */
  streak: number
}

export function getCheckInState(
  { streak, lastCheckIn }: CheckInHistory,
  nowMs: number,
): CheckInState {
  if (lastCheckIn === null) return { status: 'first', streak: 1 }
  // A later date counts as done, so a process whose clock lags at midnight cannot pay again.
  if (lastCheckIn >= getUtcDate(nowMs)) return { status: 'done', streak }
  if (lastCheckIn === getUtcDate(nowMs - DAY_MS)) return { status: 'due', streak: streak + 1 }
  return { status: 'lapsed', streak: 1 }
}

export function getCheckInReward(streak: number): Reward {
  return {
    xp: CHECK_IN_XP,
    currency: CURRENCY_PER_STREAK_DAY * Math.min(streak, REWARD_WEEK_DAYS),
  }
}
