import type { Candidate } from '../stages/candidates'
import type { Requirement, RequirementMap } from '../stages/requirements'
import { FREE_SIZE_WEIGHT, getFreeSize } from './sockets'

/** The running totals of whatever is equipped on one side, weapon or armor. */
export interface Tally {
  /** Sockets minus decorations still needed, of size 1 or more, 2 or more, and 3. */
  slack1: number
  slack2: number
  slack3: number
  /** Missing levels beyond each requirement's `maxMissing`. A valid set has none. */
  shortfall: number
  baseScore: number
}

export const INVALID_SCORE = -1

function setMissing(tally: Tally, requirement: Requirement, missing: number): void {
  const { missing: previous, maxMissing, decorationSize } = requirement
  requirement.missing = missing
  if (previous > maxMissing) tally.shortfall -= previous - maxMissing
  if (missing > maxMissing) tally.shortfall += missing - maxMissing
  const savedDecorations = (previous > 0 ? previous : 0) - (missing > 0 ? missing : 0)
  if (decorationSize >= 1) tally.slack1 += savedDecorations
  if (decorationSize >= 2) tally.slack2 += savedDecorations
  if (decorationSize >= 3) tally.slack3 += savedDecorations
}

/** The tally with nothing equipped. Resets `missing` on every requirement. */
export function createTally(requirements: RequirementMap): Tally {
  const tally = { slack1: 0, slack2: 0, slack3: 0, shortfall: 0, baseScore: 0 }
  requirements.forEach((requirement) => {
    requirement.missing = 0
    setMissing(tally, requirement, requirement.target)
  })
  return tally
}

export const EQUIP = 1
export const UNEQUIP = -1

export function updateTally(
  tally: Tally,
  candidate: Candidate<unknown>,
  sign: typeof EQUIP | typeof UNEQUIP,
): void {
  const { sockets } = candidate
  tally.slack1 += sign * sockets.atLeast1
  tally.slack2 += sign * sockets.atLeast2
  tally.slack3 += sign * sockets.atLeast3
  tally.baseScore += sign * candidate.baseScore
  for (let grant = candidate.grants; grant !== null; grant = grant.next) {
    setMissing(tally, grant.requirement, grant.requirement.missing - sign * grant.level)
  }
}

/** The exact score of a finished side, or `INVALID_SCORE`. */
export function scoreTally(tally: Tally, minFreeCount: number): number {
  const { slack1, slack2, slack3 } = tally
  if (tally.shortfall > 0 || slack1 < minFreeCount || slack2 < 0 || slack3 < 0) return INVALID_SCORE
  return getFreeSize(slack1, slack2, slack3) * FREE_SIZE_WEIGHT + tally.baseScore
}

/** Never below the exact score, because free size is at most the sum of the slacks. */
export function getOptimisticScore(tally: Tally): number {
  return (tally.slack1 + tally.slack2 + tally.slack3) * FREE_SIZE_WEIGHT + tally.baseScore
}
