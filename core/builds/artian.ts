import {
  getArtianRules,
  REINFORCEMENT_KINDS,
  REINFORCEMENT_LEVELS,
  type ReinforcementKind,
  type Weapon,
  type WeaponElement,
} from '../catalog'
import type { ArtianRolls, Reinforcement } from './types'

export const DEFAULT_ARTIAN_ROLLS: ArtianRolls = {
  element: null,
  hasThreeMatchingParts: false,
  attackPartCount: 3,
  reinforcements: [],
  setBonusId: null,
  groupSkillId: null,
}

const BOW_COATING_STATUSES: readonly WeaponElement[] = ['poison', 'paralysis', 'sleep']

function getArtianGrade(weapon: Weapon): 'artian' | 'gogma' {
  return weapon.artian?.gogmaFocus ? 'gogma' : 'artian'
}

/** The amount that `reinforcement` adds, or 0 if `weapon` cannot roll it. */
export function getReinforcementValue(weapon: Weapon, { kind, level }: Reinforcement): number {
  return getArtianRules().weaponTypes[weapon.type][getArtianGrade(weapon)][kind]?.[level] ?? 0
}

export function canAddReinforcement(
  weapon: Weapon,
  existing: readonly Reinforcement[],
  added: Reinforcement,
): boolean {
  const rules = getArtianRules()
  const sameKind = existing.filter(({ kind }) => kind === added.kind)
  return (
    existing.length < rules.reinforcementCount &&
    getReinforcementValue(weapon, added) > 0 &&
    sameKind.length < rules.maxReinforcements[getArtianGrade(weapon)][added.kind] &&
    (added.level !== 'EX' ||
      sameKind.filter(({ level }) => level === 'EX').length < rules.maxExReinforcementsPerKind)
  )
}

/** The reinforcements that `weapon` can take in addition to `existing`. */
export function listReinforcementOptions(
  weapon: Weapon,
  existing: readonly Reinforcement[],
): Reinforcement[] {
  return REINFORCEMENT_KINDS.flatMap((kind) =>
    REINFORCEMENT_LEVELS.map((level) => ({ kind, level })),
  ).filter((option) => canAddReinforcement(weapon, existing, option))
}

/** Drops the rolls that `weapon` cannot have. */
export function normalizeArtianRolls(weapon: Weapon, rolls: ArtianRolls): ArtianRolls {
  const isGogma = getArtianGrade(weapon) === 'gogma'
  const reinforcements: Reinforcement[] = []
  for (const reinforcement of rolls.reinforcements) {
    if (canAddReinforcement(weapon, reinforcements, reinforcement))
      reinforcements.push(reinforcement)
  }
  return {
    element: rolls.element,
    hasThreeMatchingParts: rolls.hasThreeMatchingParts && rolls.element !== null,
    attackPartCount: rolls.attackPartCount,
    reinforcements,
    setBonusId: isGogma ? rolls.setBonusId : null,
    groupSkillId: isGogma ? rolls.groupSkillId : null,
  }
}

function sumReinforcements(weapon: Weapon, rolls: ArtianRolls, kind: ReinforcementKind): number {
  return rolls.reinforcements.reduce(
    (sum, reinforcement) =>
      reinforcement.kind === kind ? sum + getReinforcementValue(weapon, reinforcement) : sum,
    0,
  )
}

function computeArtianElement(weapon: Weapon, rolls: ArtianRolls): Weapon['element'] {
  const { element } = rolls
  // Bowguns have no element value, and some statuses only unlock a coating on a bow.
  if (element === null || !weapon.artian?.elementValue) return null
  if (weapon.type === 'bow' && BOW_COATING_STATUSES.includes(element)) return null
  const rules = getArtianRules()
  const value =
    weapon.artian.elementValue +
    rules.elementOffsets[element] +
    (rolls.hasThreeMatchingParts ? rules.weaponTypes[weapon.type].threeMatchElementBonus : 0) +
    sumReinforcements(weapon, rolls, 'element')
  return { kind: element, value }
}

export interface RolledWeapon extends Pick<Weapon, 'attack' | 'affinity' | 'element'> {
  base: Weapon
  /** Sharpness points added by reinforcements. */
  sharpnessBonus: number
}

/** The figures of `weapon` with its part bonuses and reinforcements, before any skill. */
export function applyArtianRolls(weapon: Weapon, storedRolls: ArtianRolls | null): RolledWeapon {
  const { attack, affinity, element } = weapon
  if (!weapon.artian || !storedRolls)
    return { base: weapon, attack, affinity, element, sharpnessBonus: 0 }
  const rolls = normalizeArtianRolls(weapon, storedRolls)
  const { partBonus, partCount } = getArtianRules()
  const affinityPartCount = partCount - rolls.attackPartCount
  return {
    base: weapon,
    attack:
      attack +
      rolls.attackPartCount * partBonus.attack +
      sumReinforcements(weapon, rolls, 'attack'),
    affinity:
      affinity +
      affinityPartCount * partBonus.affinity +
      sumReinforcements(weapon, rolls, 'affinity'),
    element: computeArtianElement(weapon, rolls),
    sharpnessBonus: sumReinforcements(weapon, rolls, 'sharpness'),
  }
}
