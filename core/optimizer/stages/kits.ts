// Stage 5: a talisman with a finished weapon. Only the talisman links the two sides, so the armor
// search can treat a kit as one more piece of gear.
import type { Gear } from '../gear'
import { rankByGain } from '../scoring/gain'
import { SOCKET_MASK_BITS } from '../scoring/sockets'
import type { Steps, Targets } from '../types'
import { addToFrontier, createCandidate, type Candidate, type Goal } from './candidates'
import { forEachInSteps, type Pool } from './pool'
import { createRequirement, createWeaponRequirements, type RequirementMap } from './requirements'
import { createWeaponSolver, type WeaponFill } from './weapon-side'

export type Kit = Candidate<{
  talisman: Gear
  fill: WeaponFill
  /** The empty sockets that the armor side must still leave. */
  minFreeCount: number
}>

export interface WeaponSide {
  requirements: RequirementMap
  listFills: (talisman: Gear) => WeaponFill[]
}

const FREE_SOCKETS_ID = 'free-sockets'

export function prepareWeaponSide(pool: Pool, targets: Targets, goal: Goal): WeaponSide {
  const requirements = createWeaponRequirements(pool, targets)
  return {
    requirements,
    listFills: createWeaponSolver(pool, requirements, targets.minFreeSlots, goal),
  }
}

/** The talismans that no other one dominates on both sides at once. */
export function* selectTalismans(
  pool: Pool,
  weaponRequirements: RequirementMap,
  armorRequirements: RequirementMap,
): Steps<Gear[]> {
  const requirements = new Map(armorRequirements)
  weaponRequirements.forEach((requirement, skillId) => requirements.set(skillId, requirement))
  const frontier: Candidate[] = []
  yield* forEachInSteps(pool.talismans, (talisman) => {
    const candidate = createCandidate(
      talisman,
      talisman.skills,
      requirements,
      talisman.armorCounts,
      0,
    )
    candidate.mask |= talisman.weaponCounts.mask << SOCKET_MASK_BITS
    addToFrontier(frontier, candidate)
  })
  return frontier.map((candidate) => candidate.source)
}

/** Dominated kits are dropped permanently: a result holds each armor combination with one kit only. */
export function* createKits(
  pool: Pool,
  weaponSide: WeaponSide,
  armorRequirements: RequirementMap,
  minFreeSlots: number,
): Steps<Kit[]> {
  // As a grant, the weapon's empty sockets take part in dominance like any skill.
  const freeSockets = createRequirement(FREE_SOCKETS_ID, minFreeSlots, 0, null, minFreeSlots)
  const kits: Kit[] = []
  const addKit = (talisman: Gear, fill: WeaponFill): void => {
    const kit = createCandidate(
      { talisman, fill, minFreeCount: minFreeSlots - fill.freeCount },
      talisman.skills.concat(fill.weapon.skills),
      armorRequirements,
      talisman.armorCounts,
      fill.score,
    )
    kit.grants = { requirement: freeSockets, level: fill.freeCount, next: kit.grants }
    addToFrontier(kits, kit)
  }
  for (const talisman of yield* selectTalismans(pool, weaponSide.requirements, armorRequirements)) {
    weaponSide.listFills(talisman).forEach((fill) => addKit(talisman, fill))
    yield
  }
  return rankByGain(kits).map(({ candidate }) => candidate)
}
