// Stage 7: the depth-first search over undominated armor, for one kit.
import { ZERO_GAIN, type Gain } from '../scoring/gain'
import type { Ranking } from '../scoring/ranking'
import {
  createTotals,
  EQUIP,
  getOptimisticScore,
  scoreTotals,
  UNEQUIP,
  updateTotals,
  type RunningTotals,
} from '../scoring/running-totals'
import { FREE_SIZE_WEIGHT, getFreeSize } from '../scoring/sockets'
import type { Steps } from '../types'
import { createBounds, type BoundNode } from './bounds'
import { selectUndominated, type Candidate, type Goal } from './candidates'
import type { Kit } from './kits'
import type { Pool } from './pool'
import type { RequirementMap } from './requirements'

export interface ArmorSide {
  requirements: RequirementMap
  getRootNode: () => Steps<BoundNode | null>
}

interface Search {
  totals: RunningTotals
  minFreeCount: number
  /** Only sets that score above this are of interest. */
  cutoff: number
  /** The piece equipped at each depth. */
  pieces: Candidate[]
}

/** The position of the search within one part. An explicit stack lets the search pause anywhere. */
interface Frame {
  parent: Frame | null
  depth: number
  node: BoundNode
  branchIndex: number
  choiceIndex: number
  equipped: Candidate | null
}

const NODES_PER_STEP = 128

export function* selectParts(
  pool: Pool,
  requirements: RequirementMap,
  goal: Goal,
): Steps<Candidate[][]> {
  const parts: Candidate[][] = []
  for (const pieces of pool.armor) {
    parts.push(selectUndominated(pieces, 'armor', requirements, goal))
    yield
  }
  return parts
}

export function* prepareArmorSide(
  pool: Pool,
  requirements: RequirementMap,
  goal: Goal,
): Steps<ArmorSide> {
  const parts = yield* selectParts(pool, requirements, goal)
  return { requirements, getRootNode: createBounds(parts, requirements) }
}

/**
 * Whether `totals`, plus the most that `first` and `second` can add, is valid and above the cutoff.
 * Validity and score only improve with each field, so no completion succeeds where this fails.
 */
function canSucceed(search: Search, first: Gain, second: Gain): boolean {
  const { totals } = search
  const slack3 = totals.slack3 + first.slack3 + second.slack3
  if (slack3 < 0) return false
  const slack2 = totals.slack2 + first.slack2 + second.slack2
  if (slack2 < 0) return false
  const slack1 = totals.slack1 + first.slack1 + second.slack1
  if (slack1 < search.minFreeCount) return false
  if (totals.shortfall > first.shortfall + second.shortfall) return false
  const baseScore = totals.baseScore + first.baseScore + second.baseScore
  return getFreeSize(slack1, slack2, slack3) * FREE_SIZE_WEIGHT + baseScore > search.cutoff
}

/** Equips the frame's next piece that survives the bounds, and returns the node that follows it. */
function equipNextPiece(search: Search, frame: Frame): BoundNode | null {
  const { totals, cutoff } = search
  if (frame.equipped) updateTotals(totals, frame.equipped, UNEQUIP)
  const deficit = cutoff - getOptimisticScore(totals)
  let { choiceIndex } = frame
  for (let branch; (branch = frame.node.branches[frame.branchIndex]); frame.branchIndex++) {
    // Branches and choices are sorted by score, so the first that falls short rules out the rest.
    if (branch.score <= deficit) break
    const { choices, next } = branch
    const rest = next.gain
    for (let choice; (choice = choices[choiceIndex++]);) {
      if (choice.gain.score + rest.score <= deficit) break
      if (!canSucceed(search, choice.gain, rest)) continue
      // Equipping replaces the piece's optimistic gain with its exact one.
      updateTotals(totals, choice.candidate, EQUIP)
      if (getOptimisticScore(totals) + rest.score > cutoff && canSucceed(search, ZERO_GAIN, rest)) {
        frame.choiceIndex = choiceIndex
        frame.equipped = search.pieces[frame.depth] = choice.candidate
        return next
      }
      updateTotals(totals, choice.candidate, UNEQUIP)
    }
    choiceIndex = 0
  }
  return null
}

function createFrame(parent: Frame | null, node: BoundNode): Frame {
  const depth = parent ? parent.depth + 1 : 0
  return { parent, depth, node, branchIndex: 0, choiceIndex: 0, equipped: null }
}

/** Offers `ranking` every combination of undominated pieces that, with `kit`, beats its cutoff. */
export function* searchArmor(side: ArmorSide, kit: Kit, ranking: Ranking): Steps {
  const totals = createTotals(side.requirements)
  updateTotals(totals, kit, EQUIP)
  const root = yield* side.getRootNode()
  const { minFreeCount } = kit.source
  // Each required empty socket has size 1 or more, so every valid set scores above this.
  const validityCutoff = kit.baseScore + minFreeCount * FREE_SIZE_WEIGHT - 1
  const cutoff = Math.max(validityCutoff, ranking.getCutoff())
  const search: Search = { totals, minFreeCount, cutoff, pieces: [] }

  function visitNodes(start: Frame): Frame | null {
    let frame: Frame | null = start
    for (let count = 0; frame !== null && count < NODES_PER_STEP; count++) {
      const next = equipNextPiece(search, frame)
      if (next === null) frame = frame.parent
      else if (next.branches.length > 0) frame = createFrame(frame, next)
      else {
        ranking.offer(kit, search.pieces, scoreTotals(totals, minFreeCount))
        search.cutoff = Math.max(validityCutoff, ranking.getCutoff())
      }
    }
    return frame
  }

  let frame = root && createFrame(null, root)
  while (frame) {
    frame = visitNodes(frame)
    yield
  }
}
