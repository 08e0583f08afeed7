import type { Skill, SkillLevel } from '../../catalog'
import { groupBy } from '../../common/collections'
import { listSkillIds, type Gear, type GearIndex } from '../gear'
import { prepareArmorSide, type ArmorSide } from '../stages/armor-search'
import { getSignature } from '../stages/candidates'
import { createKits, prepareWeaponSide, type WeaponSide } from '../stages/kits'
import { createPool, type Pool } from '../stages/pool'
import { createArmorRequirements } from '../stages/requirements'
import { listTargetSkillIds, setTargetLevel } from '../targets'
import type { Query, Steps, Task } from '../types'
import { findAnySet, findArmor, narrowPool } from './feasibility'
import { createProvenLevels, type ProvenLevels } from './proven-levels'

interface Context {
  query: Query
  /** Narrowed to the query; `widenPool` adds the gear that has one more skill. */
  pool: Pool
  widenPool: (skillId: string) => Pool
  weaponSide: WeaponSide
  armorSide: ArmorSide
  /** Whether any armor completes a kit, by the kit's signature. */
  kitFeasibilityCache: Map<string, boolean>
  proven: ProvenLevels
  /** By decoration size: no valid set has room for more. */
  capacityLimits: Map<number, number>
}

const INDEX_CHUNK_SIZE = 512

function* indexBySkill(gear: readonly Gear[]): Steps<(skillId: string) => Gear[]> {
  const chunks: Map<string, Gear[]>[] = []
  for (let start = 0; start < gear.length; start += INDEX_CHUNK_SIZE) {
    chunks.push(groupBy(gear.slice(start, start + INDEX_CHUNK_SIZE), listSkillIds))
    yield
  }
  return (skillId) => chunks.flatMap((chunk) => chunk.get(skillId) ?? [])
}

function* createPoolWidener(fullPool: Pool, pool: Pool): Steps<Context['widenPool']> {
  const listWeapons = yield* indexBySkill(fullPool.weapons)
  const listTalismans = yield* indexBySkill(fullPool.talismans)
  const armorLookups: ((skillId: string) => Gear[])[] = []
  for (const pieces of fullPool.armor) armorLookups.push(yield* indexBySkill(pieces))
  return (skillId) => ({
    ...pool,
    weapons: pool.weapons.concat(listWeapons(skillId)),
    talismans: pool.talismans.concat(listTalismans(skillId)),
    armor: pool.armor.map((pieces, part) => pieces.concat(armorLookups[part]?.(skillId) ?? [])),
  })
}

/** Counts up from the proven level, so that only the last search has to be exhaustive. */
function* findArmorSkillLevel(context: Context, skill: Skill): Steps<number> {
  let level = context.proven.getLevel(skill)
  if (level === skill.maxLevel) return level

  const pool = context.widenPool(skill.id)
  const decoration = pool.index.listDecorations(skill.id)[0]
  const ownedCount = decoration ? pool.getOwnedCount(decoration.id) : 0
  if (decoration) {
    // Decorations that cannot fit count as not owned, which lets the bounds demand gear instead.
    const usableCount = Math.min(
      ownedCount,
      context.capacityLimits.get(decoration.size) ?? Infinity,
    )
    pool.getOwnedCount = (id) =>
      id === decoration.id ? usableCount : context.pool.getOwnedCount(id)
  }
  while (level < skill.maxLevel) {
    const targets = setTargetLevel(context.query, skill, level + 1)
    const set = yield* findAnySet(pool, targets, context.weaponSide)
    if (!set) break
    context.proven.recordValidSet(set)
    level = context.proven.getLevel(skill)
  }
  // One more decoration was owned and would have counted, so no valid set has room for it.
  if (decoration && level < Math.min(skill.maxLevel, ownedCount)) {
    const limit = context.capacityLimits.get(decoration.size) ?? Infinity
    context.capacityLimits.set(decoration.size, Math.min(limit, level))
  }
  return level
}

/** Counts down from the cap: a level out of reach is mostly refuted without an armor search. */
function* findWeaponSkillLevel(context: Context, skill: Skill): Steps<number> {
  const { query, armorSide, kitFeasibilityCache } = context
  const pool = context.widenPool(skill.id)
  for (let level = skill.maxLevel; level > 0; level--) {
    const weaponSide = prepareWeaponSide(pool, setTargetLevel(query, skill, level), 'any')
    for (const kit of yield* createKits(
      pool,
      weaponSide,
      armorSide.requirements,
      query.minFreeSlots,
    )) {
      const signature = getSignature(kit)
      const isValid =
        kitFeasibilityCache.get(signature) ?? (yield* findArmor(armorSide, kit)) !== null
      kitFeasibilityCache.set(signature, isValid)
      if (isValid) return level
    }
  }
  return 0
}

/** Armor skills come first, those with the largest decorations leading, as the hardest to fit. */
function listOtherSkills(index: GearIndex, query: Query): Skill[] {
  const targetIds = listTargetSkillIds(query)
  const groups = groupBy(
    index.skills.filter(({ id }) => !targetIds.includes(id)),
    ({ id, kind }) => [kind === 'armor' ? (index.listDecorations(id)[0]?.size ?? kind) : kind],
  )
  return ([3, 2, 1, 'armor', 'weapon', 'set', 'group'] as const).flatMap(
    (key) => groups.get(key) ?? [],
  )
}

/**
 * Finds, for every skill and bonus outside `query`, the highest level that a valid set can also
 * have. Those that cannot be added are left out. The result grows as the task runs.
 */
export function createStillFitsSearch(index: GearIndex, query: Query): Task<SkillLevel[]> {
  const otherSkills = listOtherSkills(index, query)
  const additions: SkillLevel[] = []
  let checkedCount = 0

  function* checkSkills(): Steps {
    const fullPool = yield* createPool(index, query)
    const pool = yield* narrowPool(fullPool, query)
    const weaponSide = prepareWeaponSide(pool, query, 'any')
    const firstSet = yield* findAnySet(pool, query, weaponSide)
    if (!firstSet) return
    const context: Context = {
      query,
      pool,
      widenPool: yield* createPoolWidener(fullPool, pool),
      weaponSide,
      armorSide: yield* prepareArmorSide(pool, createArmorRequirements(pool, query), 'any'),
      kitFeasibilityCache: new Map(),
      proven: createProvenLevels(pool, query),
      capacityLimits: new Map(),
    }
    context.proven.recordValidSet(firstSet)
    for (const skill of otherSkills) {
      const findLevel = skill.kind === 'weapon' ? findWeaponSkillLevel : findArmorSkillLevel
      const level = yield* findLevel(context, skill)
      if (level > 0) additions.push({ skillId: skill.id, level })
      checkedCount++
    }
  }

  return {
    steps: checkSkills(),
    getResult: () => additions.slice(),
    getProgress: () => checkedCount / otherSkills.length,
  }
}
