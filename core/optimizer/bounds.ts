// Stage 6: upper bounds on what the parts not yet chosen can add to a set.
//
// Bonuses, and skills with too few decorations, must come from the gear itself. They force weak
// pieces into a set, so a bound that ignored them would prune little. The bounds therefore form a
// graph, with a node for each part and each combination of such levels still owed.
import type { Candidate } from './candidates'
import type { Requirement, RequirementMap } from './requirements'
import { FREE_SIZE_WEIGHT } from './sockets'

/** The most that some gear can add to each field of a tally. Levels past a target add less. */
export interface Gain {
  slack1: number
  slack2: number
  slack3: number
  shortfall: number
  baseScore: number
  /** The three slacks and the base score together, which is tighter than their separate maxima. */
  score: number
}

export interface Choice {
  piece: Candidate
  gain: Gain
}

/** The pieces of one part that supply the same tracked levels, highest `gain.score` first. */
interface ChoiceGroup {
  choices: Choice[]
  gain: Gain
  levels: { digit: Digit; level: number }[]
}

export interface Branch {
  choices: Choice[]
  next: BoundNode
  score: number
}

export interface BoundNode {
  gain: Gain
  /** Highest `score` first. Empty after the last part. */
  branches: Branch[]
}

/** A tracked requirement. The levels owed of each form one mixed-radix number, the state. */
interface Digit {
  requirement: Requirement
  placeValue: number
  radix: number
}

/** Limits the graph's size. An untracked requirement is still enforced, through `shortfall`. */
const MAX_STATE_COUNT = 256

export function getGain(candidate: Candidate<unknown>): Gain {
  const { sockets, baseScore } = candidate
  let { atLeast1: slack1, atLeast2: slack2, atLeast3: slack3 } = sockets
  let shortfall = 0
  for (let grant = candidate.grants; grant !== null; grant = grant.next) {
    const { decorationSize, target, maxMissing } = grant.requirement
    if (decorationSize >= 1) slack1 += grant.level
    if (decorationSize >= 2) slack2 += grant.level
    if (decorationSize >= 3) slack3 += grant.level
    shortfall += Math.min(grant.level, target - maxMissing)
  }
  const score = (slack1 + slack2 + slack3) * FREE_SIZE_WEIGHT + baseScore
  return { slack1, slack2, slack3, shortfall, baseScore, score }
}

function createZeroGain(): Gain {
  return { slack1: 0, slack2: 0, slack3: 0, shortfall: 0, baseScore: 0, score: 0 }
}

const ZERO_GAIN = createZeroGain()

/** Raises each field of `bound` to at least that of `first` plus `second`. */
function raiseBound(bound: Gain, first: Gain, second: Gain): void {
  const { max } = Math
  bound.slack1 = max(bound.slack1, first.slack1 + second.slack1)
  bound.slack2 = max(bound.slack2, first.slack2 + second.slack2)
  bound.slack3 = max(bound.slack3, first.slack3 + second.slack3)
  bound.shortfall = max(bound.shortfall, first.shortfall + second.shortfall)
  bound.baseScore = max(bound.baseScore, first.baseScore + second.baseScore)
  bound.score = max(bound.score, first.score + second.score)
}

function selectDigits(requirements: RequirementMap): Digit[] {
  const digits: Digit[] = []
  let stateCount = 1
  Array.from(requirements.values())
    .filter(({ target, maxMissing }) => target > maxMissing)
    .sort((left, right) => left.decorationSize - right.decorationSize)
    .forEach((requirement) => {
      const radix = requirement.target - requirement.maxMissing + 1
      if (stateCount * radix > MAX_STATE_COUNT) return
      digits.push({ requirement, placeValue: stateCount, radix })
      stateCount *= radix
    })
  return digits
}

function groupChoices(pieces: readonly Candidate[], digits: Digit[]): ChoiceGroup[] {
  const groups = new Map<number, ChoiceGroup>()
  pieces.forEach((piece) => {
    const levels: ChoiceGroup['levels'] = []
    let key = 0
    for (let grant = piece.grants; grant !== null; grant = grant.next) {
      for (let index = 0, digit; (digit = digits[index]); index++) {
        if (digit.requirement !== grant.requirement) continue
        const level = Math.min(grant.level, digit.radix - 1)
        levels.push({ digit, level })
        key += level * digit.placeValue
      }
    }
    const group = groups.get(key) ?? { choices: [], gain: createZeroGain(), levels }
    groups.set(key, group)
    const gain = getGain(piece)
    group.choices.push({ piece, gain })
    raiseBound(group.gain, gain, ZERO_GAIN)
  })
  groups.forEach(({ choices }) => choices.sort((left, right) => right.gain.score - left.gain.score))
  return Array.from(groups.values())
}

function getNextState(state: number, { levels }: ChoiceGroup): number {
  let nextState = state
  for (let index = 0, entry; (entry = levels[index]); index++) {
    const { placeValue, radix } = entry.digit
    const owed = ((state / placeValue) | 0) % radix
    nextState -= (entry.level < owed ? entry.level : owed) * placeValue
  }
  return nextState
}

/**
 * Returns a function that gives the first part's node for the levels that `requirements` are missing
 * when it is called, or null if no armor supplies them. Nodes are built on demand.
 */
export function createBounds(
  parts: readonly (readonly Candidate[])[],
  requirements: RequirementMap,
): () => BoundNode | null {
  const digits = selectDigits(requirements)
  const layers = parts.map((pieces) => ({
    groups: groupChoices(pieces, digits),
    nodes: new Map<number, BoundNode | null>(),
  }))
  const lastNode: BoundNode = { gain: ZERO_GAIN, branches: [] }

  function getNode(depth: number, state: number): BoundNode | null {
    const layer = layers[depth]
    if (!layer) return state === 0 ? lastNode : null
    const knownNode = layer.nodes.get(state)
    if (knownNode !== undefined) return knownNode

    const gain = createZeroGain()
    const branches: Branch[] = []
    for (let index = 0, group; (group = layer.groups[index]); index++) {
      const next = getNode(depth + 1, getNextState(state, group))
      if (next === null) continue
      raiseBound(gain, group.gain, next.gain)
      branches.push({ choices: group.choices, next, score: group.gain.score + next.gain.score })
    }
    branches.sort((left, right) => right.score - left.score)
    const node = branches.length > 0 ? { gain, branches } : null
    layer.nodes.set(state, node)
    return node
  }

  return () => {
    const state = digits.reduce(
      (sum, { requirement, placeValue }) =>
        sum + Math.max(0, requirement.missing - requirement.maxMissing) * placeValue,
      0,
    )
    return getNode(0, state)
  }
}
