import type { GearIndex } from '../gear'
import { createPool, type Pool } from '../stages/pool'
import { getTargetLevel, listTargetSkillIds, setTargetLevel } from '../targets'
import type { Query, Steps, Targets, Task } from '../types'
import { findAnySet, narrowPool } from './feasibility'

type LoweredTarget =
  | { kind: 'target'; skillId: string; from: number; to: number }
  | { kind: 'free-slots'; from: number; to: number }

export type Relaxation =
  | LoweredTarget
  | { kind: 'combined'; changes: LoweredTarget[] }
  | { kind: 'unpin-armor'; armorId: string }
  | { kind: 'unpin-weapon' }
  | { kind: 'allow-high-rank' }
  | { kind: 'transcend' }

/** The highest value up to `maxValue` whose targets have a valid set. */
function* findHighestValue(
  pool: Pool,
  maxValue: number,
  getTargets: (value: number) => Targets,
): Steps<number | null> {
  for (let value = maxValue; value >= 0; value--) {
    if (yield* findAnySet(pool, getTargets(value))) return value
  }
  return null
}

/** Gives each target, in order, the highest value that those before it leave room for. */
function* findCombinedChanges(pool: Pool, query: Query): Steps<LoweredTarget[] | null> {
  const changes: LoweredTarget[] = []
  let feasibleTargets: Targets = { skills: [], bonuses: [], minFreeSlots: 0 }
  for (const skill of listTargetSkillIds(query).map(pool.index.getSkill)) {
    const from = getTargetLevel(query, skill)
    const to = yield* findHighestValue(pool, from, (level) =>
      setTargetLevel(feasibleTargets, skill, level),
    )
    if (to === null) return null
    if (to < from) changes.push({ kind: 'target', skillId: skill.id, from, to })
    feasibleTargets = setTargetLevel(feasibleTargets, skill, to)
  }
  const from = query.minFreeSlots
  const to = yield* findHighestValue(pool, from, (minFreeSlots) => ({
    ...feasibleTargets,
    minFreeSlots,
  }))
  if (to === null) return null
  if (to < from) changes.push({ kind: 'free-slots', from, to })
  return changes
}

/**
 * For a query without a solution, finds the smallest change to each single field that gives it one,
 * or else one combination of lowered targets. The result grows as the task runs.
 */
export function createRelaxationSearch(index: GearIndex, query: Query): Task<Relaxation[]> {
  const relaxations: Relaxation[] = []
  const skills = listTargetSkillIds(query).map(index.getSkill)
  let checkedCount = 0

  function* hasSolution(changes: Partial<Query>): Steps<boolean> {
    const pool = yield* createPool(index, { ...query, ...changes })
    return (yield* findAnySet(pool, query)) !== null
  }

  function* checkFields(): Steps {
    const pool = yield* narrowPool(yield* createPool(index, query), query)
    for (const skill of skills) {
      const from = getTargetLevel(query, skill)
      const to = yield* findHighestValue(pool, from - 1, (level) =>
        setTargetLevel(query, skill, level),
      )
      if (to !== null) relaxations.push({ kind: 'target', skillId: skill.id, from, to })
      checkedCount++
    }

    const from = query.minFreeSlots
    const to = yield* findHighestValue(pool, from - 1, (minFreeSlots) => ({
      ...query,
      minFreeSlots,
    }))
    if (to !== null) relaxations.push({ kind: 'free-slots', from, to })

    for (const armorId of query.pinnedArmorIds) {
      const pinnedArmorIds = query.pinnedArmorIds.filter((id) => id !== armorId)
      if (yield* hasSolution({ pinnedArmorIds })) relaxations.push({ kind: 'unpin-armor', armorId })
    }
    if (query.pinnedWeapon && (yield* hasSolution({ pinnedWeapon: null }))) {
      relaxations.push({ kind: 'unpin-weapon' })
    }
    if (query.isLowRankOnly && (yield* hasSolution({ isLowRankOnly: false }))) {
      relaxations.push({ kind: 'allow-high-rank' })
    }
    if (!query.isTranscended && (yield* hasSolution({ isTranscended: true }))) {
      relaxations.push({ kind: 'transcend' })
    }
    if (relaxations.length > 0) return

    const changes = yield* findCombinedChanges(pool, query)
    if (changes) relaxations.push({ kind: 'combined', changes })
  }

  return {
    steps: checkFields(),
    getResult: () => relaxations.slice(),
    getProgress: () => checkedCount / (skills.length + 1),
  }
}
