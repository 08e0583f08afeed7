// Stage 6: upper bounds on what the parts not yet chosen can add to a set.
//
// Bonuses, and skills with too few decorations, must come from the gear itself. They force weak
// pieces into a set, so a bound that ignored them would prune little. The bounds therefore form a
// graph, with a node for each part and each combination of such levels still missing.
import {
  createZeroGain,
  raiseBound,
  rankByGain,
  ZERO_GAIN,
  type Choice,
  type Gain,
} from '../scoring/gain'
import type { Steps } from '../types'
import type { Candidate } from './candidates'
import type { Requirement, RequirementMap } from './requirements'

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

/** A tracked requirement. The levels missing of each form one mixed-radix number, the state. */
interface Digit {
  requirement: Requirement
  placeValue: number
  radix: number
}

/** Limits the graph's size. An untracked requirement is still enforced, through `shortfall`. */
const MAX_STATE_COUNT = 256
const NODES_PER_STEP = 16

/** Bonuses come first, since they restrict the choice of armor most. */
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
  rankByGain(pieces).forEach((choice) => {
    const levels: ChoiceGroup['levels'] = []
    let key = 0
    for (let grant = choice.candidate.grants; grant !== null; grant = grant.next) {
      for (let index = 0, digit; (digit = digits[index]); index++) {
        if (digit.requirement !== grant.requirement) continue
        const level = Math.min(grant.level, digit.radix - 1)
        levels.push({ digit, level })
        key += level * digit.placeValue
      }
    }
    const group = groups.get(key) ?? { choices: [], gain: createZeroGain(), levels }
    groups.set(key, group)
    group.choices.push(choice)
    raiseBound(group.gain, choice.gain, ZERO_GAIN)
  })
  return Array.from(groups.values())
}

function getNextState(state: number, { levels }: ChoiceGroup): number {
  let nextState = state
  for (let index = 0, entry; (entry = levels[index]); index++) {
    const { placeValue, radix } = entry.digit
    const missingLevels = ((state / placeValue) | 0) % radix
    nextState -= (entry.level < missingLevels ? entry.level : missingLevels) * placeValue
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
): () => Steps<BoundNode | null> {
  const digits = selectDigits(requirements)
  const layers = parts.map((pieces) => ({
    groups: groupChoices(pieces, digits),
    nodes: new Map<number, BoundNode | null>(),
  }))
  const lastNode: BoundNode = { gain: ZERO_GAIN, branches: [] }

  let nodeCount = 0

  /** Undefined if the node is not built yet. */
  function findNode(depth: number, state: number): BoundNode | null | undefined {
    const layer = layers[depth]
    if (layer) return layer.nodes.get(state)
    return state === 0 ? lastNode : null
  }

  function* buildNode(depth: number, state: number): Steps<BoundNode | null> {
    const layer = layers[depth]
    const gain = createZeroGain()
    const branches: Branch[] = []
    for (let index = 0, group; (group = layer?.groups[index]); index++) {
      const nextState = getNextState(state, group)
      let next = findNode(depth + 1, nextState)
      if (next === undefined) next = yield* buildNode(depth + 1, nextState)
      if (next === null) continue
      raiseBound(gain, group.gain, next.gain)
      branches.push({ choices: group.choices, next, score: group.gain.score + next.gain.score })
    }
    branches.sort((left, right) => right.score - left.score)
    const node = branches.length > 0 ? { gain, branches } : null
    layer?.nodes.set(state, node)
    if (++nodeCount % NODES_PER_STEP === 0) yield
    return node
  }

  return function* getRootNode() {
    const state = digits.reduce(
      (sum, { requirement, placeValue }) =>
        sum + Math.max(0, requirement.missing - requirement.maxMissing) * placeValue,
      0,
    )
    const node = findNode(0, state)
    return node === undefined ? yield* buildNode(0, state) : node
  }
}
