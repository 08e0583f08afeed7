import type { GearIndex } from './gear'
import { createRanking } from './scoring/ranking'
import { prepareArmorSide, searchArmor } from './stages/armor-search'
import { assembleSet } from './stages/assembly'
import { createKits, prepareWeaponSide } from './stages/kits'
import { createPool } from './stages/pool'
import {
  createArmorRequirements,
  hasTargetOverCap,
  type RequirementMap,
} from './stages/requirements'
import { substitutePieces } from './stages/substitution'
import type { FoundSet, Query, Steps, Task } from './types'

export const MAX_RESULT_COUNT = 20

/** Finds the best distinct armor combinations for `query`, best first; none if it has no solution. */
export function createSetSearch(index: GearIndex, query: Query): Task<FoundSet[]> {
  const ranking = createRanking(MAX_RESULT_COUNT)
  let requirements: RequirementMap = new Map()
  /** An estimate, from each stage's usual share of a long search. */
  let progress = 0

  function* runStages(): Steps {
    const pool = yield* createPool(index, query)
    if (hasTargetOverCap(pool, query)) return
    progress = 0.15
    requirements = createArmorRequirements(pool, query)
    const weaponSide = prepareWeaponSide(pool, query, 'best')
    const kits = yield* createKits(pool, weaponSide, requirements, query.minFreeSlots)
    if (kits.length === 0) return
    progress = 0.4
    const armorSide = yield* prepareArmorSide(pool, requirements, 'best')
    for (const kit of kits) {
      yield* searchArmor(armorSide, kit, ranking)
      progress += 0.5 / kits.length
    }
    yield* substitutePieces(requirements, kits, ranking)
  }

  return {
    steps: runStages(),
    getResult: () => ranking.sets.map((set) => assembleSet(set, requirements)),
    getProgress: () => progress,
  }
}
