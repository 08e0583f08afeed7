// Answers "is there any valid set?" for many small variations of one query.
import { createFirstSetRanking, type RankedSet } from '../scoring/ranking'
import { prepareArmorSide, searchArmor, selectParts, type ArmorSide } from '../stages/armor-search'
import { selectUndominated } from '../stages/candidates'
import {
  createKits,
  prepareWeaponSide,
  selectTalismans,
  type Kit,
  type WeaponSide,
} from '../stages/kits'
import type { Pool } from '../stages/pool'
import {
  createArmorRequirements,
  createWeaponRequirements,
  hasTargetOverCap,
} from '../stages/requirements'
import type { Steps, Targets } from '../types'

/**
 * Drops the gear that is dominated under `targets`. It stays dominated when a target is lowered, and
 * when a skill that it lacks is added.
 */
export function* narrowPool(pool: Pool, targets: Targets): Steps<Pool> {
  const weaponRequirements = createWeaponRequirements(pool, targets)
  const armorRequirements = createArmorRequirements(pool, targets)
  const talismans = yield* selectTalismans(pool, weaponRequirements, armorRequirements)
  const weapons = selectUndominated(pool.weapons, 'weapon', weaponRequirements, 'any')
  const parts = yield* selectParts(pool, armorRequirements, 'any')
  return {
    ...pool,
    talismans,
    weapons: weapons.map(({ source }) => source),
    armor: parts.map((pieces) => pieces.map(({ source }) => source)),
  }
}

export function* findArmor(armorSide: ArmorSide, kit: Kit): Steps<RankedSet | null> {
  const ranking = createFirstSetRanking()
  yield* searchArmor(armorSide, kit, ranking)
  return ranking.sets[0] ?? null
}

/** Pass `weaponSide` to reuse it between calls whose weapon skills and free slots are the same. */
export function* findAnySet(
  pool: Pool,
  targets: Targets,
  weaponSide: WeaponSide = prepareWeaponSide(pool, targets, 'any'),
): Steps<RankedSet | null> {
  if (hasTargetOverCap(pool, targets)) return null
  const requirements = createArmorRequirements(pool, targets)
  const kits = yield* createKits(pool, weaponSide, requirements, targets.minFreeSlots)
  if (kits.length === 0) return null
  const armorSide = yield* prepareArmorSide(pool, requirements, 'any')
  for (const kit of kits) {
    const set = yield* findArmor(armorSide, kit)
    if (set) return set
  }
  return null
}
