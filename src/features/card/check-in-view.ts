import {
  getCheckInReward,
  getCheckInState,
  getMsUntilNextUtcDay,
  REWARD_WEEK_DAYS,
  type CheckInHistory,
  type Reward,
} from '../../../core/progression'
import { formatHoursAndMinutes } from '../formatting/durations'
import { formatCount } from '../formatting/numbers'

export interface RewardDay {
  day: number
  currency: number
  status: 'collected' | 'due' | 'upcoming'
}

export interface CheckInView {
  isDone: boolean
  isStreakActive: boolean
  streakLabel: string
  streakText: string
  /** What today's check-in pays or paid. */
  reward: Reward
  nextCheckInText: string
  week: RewardDay[]
}

export function getCheckInView(history: CheckInHistory, nowMs: number): CheckInView {
  const { status, streak } = getCheckInState(history, nowMs)
  const isDone = status === 'done'
  const collectedDayCount = isDone ? streak : streak - 1
  const currentDay = Math.min(streak, REWARD_WEEK_DAYS)

  function getDayStatus(day: number): RewardDay['status'] {
    if (day > currentDay) return 'upcoming'
    return day === currentDay && !isDone ? 'due' : 'collected'
  }

  return {
    isDone,
    isStreakActive: collectedDayCount > 0,
    streakLabel: status === 'lapsed' ? `${history.streak}-day streak` : 'Streak',
    streakText: status === 'lapsed' ? 'Lapsed' : formatCount(collectedDayCount, 'day'),
    reward: getCheckInReward(streak),
    nextCheckInText: `Next in ${formatHoursAndMinutes(getMsUntilNextUtcDay(nowMs))}`,
    week: Array.from({ length: REWARD_WEEK_DAYS }, (_, index) => {
      const day = index + 1
      return { day, currency: getCheckInReward(day).currency, status: getDayStatus(day) }
    }),
  }
}
