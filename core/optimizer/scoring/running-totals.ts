import type { Candidate } from '../stages/candidates'
import type { Requirement, RequirementMap } from '../stages/requirements'
import { FREE_SIZE_WEIGHT, getFreeSize } from './sockets'

/** The running totals of whatever is equipped on one side, weapon or armor. */
export interface RunningTotals {
  /** Sockets minus decorations still needed, of size 1 or more, 2 or more, and 3. */
  slack1: number
  slack2: number
  slack3: number
  /** Missing levels beyond each requirement's `maxMissing`. A valid set has none. */
  shortfall: number
  baseScore: number
}

export const INVALID_SCORE = -1

function setMissing(totals: RunningTotals, requirement: Requirement, missing: number): void {
  const { missing: previous, maxMissing, decorationSize } = requirement
  requirement.missing = missing
  if (previous > maxMissing) totals.shortfall -= previous - maxMissing
  if (missing > maxMissing) totals.shortfall += missing - maxMissing
  const savedDecorations = (previous > 0 ? previous : 0) - (missing > 0 ? missing : 0)
  if (decorationSize >= 1) totals.slack1 += savedDecorations
  if (decorationSize >= 2) totals.slack2 += savedDecorations
  if (decorationSize >= 3) totals.slack3 += savedDecorations
}

/** The totals with nothing equipped. Resets `missing` on every requirement. */
export function createTotals(requirements: RequirementMap): RunningTotals {
  const totals = { slack1: 0, slack2: 0, slack3: 0, shortfall: 0, baseScore: 0 }
  requirements.forEach((requirement) => {
    requirement.missing = 0
    setMissing(totals, requirement, requirement.target)
  })
  return totals
}

export const EQUIP = 1
export const UNEQUIP = -1

export function updateTotals(
  totals: RunningTotals,
  candidate: Candidate<unknown>,
  sign: typeof EQUIP | typeof UNEQUIP,
): void {
  const { sockets } = candidate
  totals.slack1 += sign * sockets.atLeast1
  totals.slack2 += sign * sockets.atLeast2
  totals.slack3 += sign * sockets.atLeast3
  totals.baseScore += sign * candidate.baseScore
  for (let grant = candidate.grants; grant !== null; grant = grant.next) {
    setMissing(totals, grant.requirement, grant.requirement.missing - sign * grant.level)
  }
}

/** The exact score of a finished side, or `INVALID_SCORE`. */
export function scoreTotals(totals: RunningTotals, minFreeCount: number): number {
  const { slack1, slack2, slack3 } = totals
  if (totals.shortfall > 0 || slack1 < minFreeCount || slack2 < 0 || slack3 < 0)
    return INVALID_SCORE
  return getFreeSize(slack1, slack2, slack3) * FREE_SIZE_WEIGHT + totals.baseScore
}

/** Never below the exact score, because free size is at most the sum of the slacks. */
export function getOptimisticScore(totals: RunningTotals): number {
  return (totals.slack1 + totals.slack2 + totals.slack3) * FREE_SIZE_WEIGHT + totals.baseScore
}
