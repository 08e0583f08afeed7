import type { Skill, SkillLevel } from '../catalog'
import { prepareArmorSide } from './armor-search'
import type { ArmorSide } from './armor-search'
import { getSignature } from './candidates'
import { findAnySet, findArmor, narrowPool } from './feasibility'
import { indexBySkill } from './gear'
import type { Gear, GearIndex } from './gear'
import { createKits, prepareWeaponSide } from './kits'
import type { WeaponSide } from './kits'
import { createPool } from './pool'
import type { Pool } from './pool'
import type { RankedSet } from './ranking'
import { createArmorRequirements } from './requirements'
import { isBonus, listTargetSkillIds, setTargetLevel } from './targets'
import type { Query, Steps, Task } from './types'

interface Context {
  query: Query
  /** Narrowed to the query; `widenPool` adds the gear that has one more skill. */
  pool: Pool
  widenPool: (skillId: string) => Pool
  weaponSide: WeaponSide
  armorSide: ArmorSide
  /** Whether any armor completes a kit, by the kit's signature. */
  kitVerdicts: Map<string, boolean>
  /** By skill id: the levels, or the pieces of a bonus, that some valid set is known to reach. */
  provenAmounts: Map<string, number>
  /** By decoration size: the most that a valid set is known to have room for. */
  provenRoom: Map<number, number>
  /** By decoration size: no valid set has room for more. */
  roomLimits: Map<number, number>
}

function createPoolWidener(fullPool: Pool, pool: Pool): Context['widenPool'] {
  const listWeapons = indexBySkill(fullPool.weapons)
  const listTalismans = indexBySkill(fullPool.talismans)
  const armorIndexes = fullPool.armor.map((pieces) => indexBySkill(pieces))
  return (skillId) => ({
    ...pool,
    weapons: pool.weapons.concat(listWeapons(skillId)),
    talismans: pool.talismans.concat(listTalismans(skillId)),
    armor: pool.armor.map((pieces, part) => pieces.concat(armorIndexes[part]?.(skillId) ?? [])),
  })
}

function raiseEntry<Key>(entries: Map<Key, number>, key: Key, value: number): void {
  if (value > (entries.get(key) ?? 0)) entries.set(key, value)
}

/** A valid set proves a level of every armor skill at once: its gear's own, plus decorations. */
function recordValidSet(context: Context, { kit, pieces }: RankedSet): void {
  const { talisman, fill, minFreeCount } = kit.source
  const worn: Gear[] = [talisman, fill.weapon, ...pieces.map((piece) => piece.source)]
  const amounts = new Map<string, number>()
  let slack1 = -minFreeCount
  let slack2 = 0
  let slack3 = 0
  worn.forEach(({ skills, armorCounts }) => {
    skills.forEach(({ skillId, level }) =>
      amounts.set(skillId, (amounts.get(skillId) ?? 0) + level),
    )
    slack1 += armorCounts.atLeast1
    slack2 += armorCounts.atLeast2
    slack3 += armorCounts.atLeast3
  })
  context.armorSide.requirements.forEach(({ skillId, target, decorationSize }) => {
    const missing = Math.max(0, target - (amounts.get(skillId) ?? 0))
    if (decorationSize >= 1) slack1 -= missing
    if (decorationSize >= 2) slack2 -= missing
    if (decorationSize >= 3) slack3 -= missing
  })
  const rooms = [slack1, Math.min(slack1, slack2), Math.min(slack1, slack2, slack3)]
  rooms.forEach((room, index) => raiseEntry(context.provenRoom, index + 1, room))
  amounts.forEach((amount, skillId) => {
    const decoration = context.pool.index.listDecorations(skillId)[0]
    const added = decoration
      ? Math.min(rooms[decoration.size - 1] ?? 0, context.pool.getOwnedCount(decoration.id))
      : 0
    raiseEntry(context.provenAmounts, skillId, amount + added)
  })
}

function getProvenLevel(context: Context, skill: Skill): number {
  const amount = context.provenAmounts.get(skill.id) ?? 0
  if (isBonus(skill)) return skill.tiers.filter((tier) => tier.pieceCount <= amount).length
  const decoration = context.pool.index.listDecorations(skill.id)[0]
  const fromDecorations = decoration
    ? Math.min(
        context.provenRoom.get(decoration.size) ?? 0,
        context.pool.getOwnedCount(decoration.id),
      )
    : 0
  return Math.min(skill.maxLevel, Math.max(amount, fromDecorations))
}

/** Counts up from the proven level, so that only the last search has to be exhaustive. */
function* findArmorSkillLevel(context: Context, skill: Skill): Steps<number> {
  let level = getProvenLevel(context, skill)
  if (level === skill.maxLevel) return level

  const pool = context.widenPool(skill.id)
  const decoration = pool.index.listDecorations(skill.id)[0]
  const ownedCount = decoration ? pool.getOwnedCount(decoration.id) : 0
  if (decoration) {
    const usableCount = Math.min(ownedCount, context.roomLimits.get(decoration.size) ?? Infinity)
    pool.getOwnedCount = (id) =>
      id === decoration.id ? usableCount : context.pool.getOwnedCount(id)
  }
  while (level < skill.maxLevel) {
    const targets = setTargetLevel(context.query, skill, level + 1)
    const set = yield* findAnySet(pool, targets, context.weaponSide)
    if (!set) break
    recordValidSet(context, set)
    level = getProvenLevel(context, skill)
  }
  // One more decoration was owned and would have counted, so no valid set has room for it.
  if (decoration && level < Math.min(skill.maxLevel, ownedCount)) {
    const limit = context.roomLimits.get(decoration.size) ?? Infinity
    context.roomLimits.set(decoration.size, Math.min(limit, level))
  }
  return level
}

/** Counts down from the cap: a level out of reach is mostly refuted without an armor search. */
function* findWeaponSkillLevel(context: Context, skill: Skill): Steps<number> {
  const { query, armorSide, kitVerdicts } = context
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
      const isValid = kitVerdicts.get(signature) ?? (yield* findArmor(armorSide, kit)) !== null
      kitVerdicts.set(signature, isValid)
      if (isValid) return level
    }
  }
  return 0
}

/**
 * Finds, for every skill and bonus outside `query`, the highest level that a valid set can also
 * have. Those that cannot be added are left out. The result grows as the task runs.
 */
export function createStillFitsSearch(index: GearIndex, query: Query): Task<SkillLevel[]> {
  const targetIds = listTargetSkillIds(query)
  const otherSkills = index.skills.filter((skill) => !targetIds.includes(skill.id))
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
      widenPool: createPoolWidener(fullPool, pool),
      weaponSide,
      armorSide: yield* prepareArmorSide(pool, createArmorRequirements(pool, query), 'any'),
      kitVerdicts: new Map(),
      provenAmounts: new Map(),
      provenRoom: new Map(),
      roomLimits: new Map(),
    }
    recordValidSet(context, firstSet)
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
