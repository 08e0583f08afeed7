import type { Gear } from '../gear'
import type { Candidate } from '../stages/candidates'
import { getOptimisticScore, type RunningTotals } from './running-totals'

/** The most that some gear can improve each of the running totals. Levels past a target add less. */
export interface Gain extends RunningTotals {
  /** The slacks and the base score together, which is tighter than their separate maxima. */
  score: number
}

export interface Choice<Source = Gear> {
  candidate: Candidate<Source>
  gain: Gain
}

export function createZeroGain(): Gain {
  return { slack1: 0, slack2: 0, slack3: 0, shortfall: 0, baseScore: 0, score: 0 }
}

export const ZERO_GAIN: Readonly<Gain> = createZeroGain()

function getGain(candidate: Candidate<unknown>): Gain {
  const { sockets, baseScore } = candidate
  let { atLeast1: slack1, atLeast2: slack2, atLeast3: slack3 } = sockets
  let shortfall = 0
  for (let grant = candidate.grants; grant !== null; grant = grant.next) {
    const { decorationSize, target, maxMissing } = grant.requirement
    if (decorationSize >= 1) slack1 += grant.level
    if (decorationSize >= 2) slack2 += grant.level
    if (decorationSize >= 3) slack3 += grant.level
    if (target > maxMissing) shortfall += Math.min(grant.level, target - maxMissing)
  }
  const gain = { slack1, slack2, slack3, shortfall, baseScore, score: 0 }
  gain.score = getOptimisticScore(gain)
  return gain
}

/** Highest `gain.score` first. */
export function rankByGain<Source>(candidates: readonly Candidate<Source>[]): Choice<Source>[] {
  return candidates
    .map((candidate) => ({ candidate, gain: getGain(candidate) }))
    .sort((left, right) => right.gain.score - left.gain.score)
}

/** Raises each field of `bound` to at least that of `first` plus `second`. */
export function raiseBound(bound: Gain, first: Gain, second: Gain): void {
  bound.slack1 = Math.max(bound.slack1, first.slack1 + second.slack1)
  bound.slack2 = Math.max(bound.slack2, first.slack2 + second.slack2)
  bound.slack3 = Math.max(bound.slack3, first.slack3 + second.slack3)
  bound.shortfall = Math.max(bound.shortfall, first.shortfall + second.shortfall)
  bound.baseScore = Math.max(bound.baseScore, first.baseScore + second.baseScore)
  bound.score = Math.max(bound.score, first.score + second.score)
}
