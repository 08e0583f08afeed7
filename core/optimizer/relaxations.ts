import { findAnySet, narrowPool } from './feasibility'
import type { GearIndex } from './gear'
import { createPool } from './pool'
import type { Pool } from './pool'
import { getTargetLevel, listTargetSkillIds, setTargetLevel } from './targets'
import type { Query, Steps, Targets, Task } from './types'

export type Relaxation =
  | { kind: 'target'; skillId: string; from: number; to: number }
  | { kind: 'free-slots'; from: number; to: number }
  | { kind: 'unpin-armor'; armorId: string }
  | { kind: 'unpin-weapon' }

/** The highest value below `from` whose targets have a valid set. */
function* findHighestValue(
  pool: Pool,
  from: number,
  getTargets: (value: number) => Targets,
): Steps<number | null> {
  for (let value = from - 1; value >= 0; value--) {
    if (yield* findAnySet(pool, getTargets(value))) return value
  }
  return null
}

/**
 * For a query without a solution, finds the smallest change to each single field that gives it one.
 * The result grows as the task runs.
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
      const to = yield* findHighestValue(pool, from, (level) => setTargetLevel(query, skill, level))
      if (to !== null) relaxations.push({ kind: 'target', skillId: skill.id, from, to })
      checkedCount++
    }

    const from = query.minFreeSlots
    const to = yield* findHighestValue(pool, from, (minFreeSlots) => ({ ...query, minFreeSlots }))
    if (to !== null) relaxations.push({ kind: 'free-slots', from, to })

    for (const armorId of query.pinnedArmorIds) {
      const pinnedArmorIds = query.pinnedArmorIds.filter((id) => id !== armorId)
      if (yield* hasSolution({ pinnedArmorIds })) relaxations.push({ kind: 'unpin-armor', armorId })
    }
    if (query.pinnedWeapon && (yield* hasSolution({ pinnedWeapon: null }))) {
      relaxations.push({ kind: 'unpin-weapon' })
    }
  }

  return {
    steps: checkFields(),
    getResult: () => relaxations.slice(),
    getProgress: () => checkedCount / (skills.length + 1),
  }
}
