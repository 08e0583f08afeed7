// Stage 3: a depth-first search over the weapon sockets, whose decorations can give two skills.
import type { Decoration } from '../../catalog'
import { sumBy } from '../../common/collections'
import { addGain, computeGain, type Candidate, type GainTables, type RawFactors } from './gains'

interface SkillState {
  gains: readonly RawFactors[]
  addedLevels: number
}

interface Option {
  decoration: Decoration
  remainingCount: number
  /** Only the skills that can raise effective raw. */
  skills: { state: SkillState; level: number }[]
  /** Earlier options that are no smaller and give at least the same levels. */
  dominators: Option[]
}

function sumLevels(option: Option): number {
  return sumBy(option.skills, ({ level }) => level)
}

function isDominatedBy(option: Option, other: Option): boolean {
  return (
    other.decoration.size >= option.decoration.size &&
    option.skills.every(({ state, level }) =>
      other.skills.some((skill) => skill.state === state && skill.level >= level),
    )
  )
}

function createOptions(
  candidates: readonly Candidate[],
  gainTables: GainTables,
  socketCount: number,
): Option[] {
  const states = new Map<string, SkillState>()
  gainTables.forEach((gains, skillId) => states.set(skillId, { gains, addedLevels: 0 }))
  const strongestFirst = candidates
    .map(({ decoration, availableCount }): Option => {
      const skills = decoration.skills.flatMap(({ skillId, level }) => {
        const state = states.get(skillId)
        return state ? { state, level } : []
      })
      return { decoration, remainingCount: availableCount, skills, dominators: [] }
    })
    .sort((a, b) => sumLevels(b) - sumLevels(a) || b.decoration.size - a.decoration.size)

  const options: Option[] = []
  for (const option of strongestFirst) {
    option.dominators = options.filter((other) => isDominatedBy(option, other))
    const substituteCount = option.dominators
      .filter((other) => other.decoration.size === option.decoration.size)
      .reduce((sum, other) => sum + other.remainingCount, 0)
    // With a substitute of its own size for every socket, an option is never needed.
    if (substituteCount < socketCount) options.push(option)
  }
  return options
}

/** Adds the levels of one copy of `option`, and returns `factors` with their gain. */
function takeOption(option: Option, factors: RawFactors): RawFactors {
  option.remainingCount -= 1
  return option.skills.reduce((total, { state, level }) => {
    const before = state.gains[state.addedLevels]
    state.addedLevels += level
    const after = state.gains[Math.min(state.addedLevels, state.gains.length - 1)]
    return before && after ? addGain(total, computeGain(before, after)) : total
  }, factors)
}

function releaseOption(option: Option): void {
  option.remainingCount += 1
  option.skills.forEach(({ state, level }) => (state.addedLevels -= level))
}

/**
 * Calls `visit` with enough fills to include a best one, whatever the armor sockets hold.
 * The `decorations` array is reused between calls.
 */
export function visitWeaponFills(
  candidates: readonly Candidate[],
  socketSizes: readonly number[],
  gainTables: GainTables,
  base: RawFactors,
  visit: (factors: RawFactors, decorations: readonly Decoration[]) => void,
): void {
  const options = createOptions(candidates, gainTables, socketSizes.length)
  const sizes = [...socketSizes].sort((a, b) => b - a)
  const chosen: Decoration[] = []

  function fillSocket(socketIndex: number, firstOptionIndex: number, factors: RawFactors): void {
    const size = sizes[socketIndex]
    if (size === undefined) return visit(factors, chosen)
    const isUsable = (option: Option): boolean =>
      option.remainingCount > 0 && option.decoration.size <= size
    // Sockets are in descending order, so what fits none here fits none of the rest.
    if (!options.some(isUsable)) return visit(factors, chosen)

    options.forEach((option, optionIndex) => {
      if (optionIndex < firstOptionIndex || !isUsable(option)) return
      // A usable dominator does as well here. If a later socket needs it, this option fits there.
      if (option.dominators.some(isUsable)) return
      chosen.push(option.decoration)
      // Sockets of equal size are interchangeable, so one order of their decorations is enough.
      fillSocket(
        socketIndex + 1,
        sizes[socketIndex + 1] === size ? optionIndex : 0,
        takeOption(option, factors),
      )
      releaseOption(option)
      chosen.pop()
    })
  }

  fillSocket(0, 0, base)
}
