import type {
  Armor,
  ArmorPart,
  Decoration,
  Skill,
  SkillLevel,
  Weapon,
  WeaponType,
} from '../catalog'
import { createGroupLookup, createTable } from '../catalog/lookups'
import { memoizeByKey } from '../common/memoize'
import {
  countSockets,
  DEFENSE_WEIGHT,
  FREE_SIZE_WEIGHT,
  type SocketCounts,
} from './scoring/sockets'
import type { OwnedTalisman, SearchCatalog } from './types'

/** A weapon, armor piece or talisman, reduced to what a search reads. */
export interface Gear {
  id: string
  /** A set bonus or group skill appears here at level 1 per piece. */
  skills: readonly SkillLevel[]
  armorSockets: readonly number[]
  weaponSockets: readonly number[]
  armorCounts: SocketCounts
  weaponCounts: SocketCounts
  /** The part of the score that no decoration changes: defense and weapon strength. */
  baseScore: number
  isLowRank: boolean
}

export interface GearIndex {
  skills: readonly Skill[]
  getSkill: (skillId: string) => Skill
  listDecorations: (skillId: string) => readonly Decoration[]
  listWeapons: (type: WeaponType) => readonly Gear[]
  listArmor: (part: ArmorPart, isTranscended: boolean) => readonly Gear[]
}

const CRITICAL_BONUS_PER_AFFINITY_POINT = 0.0025

export function createGear(item: OwnedTalisman, baseScore = 0, isLowRank = true): Gear {
  return {
    id: item.id,
    skills: item.skills,
    armorSockets: item.armorSockets,
    weaponSockets: item.weaponSockets,
    armorCounts: countSockets(item.armorSockets),
    weaponCounts: countSockets(item.weaponSockets),
    baseScore,
    isLowRank,
  }
}

export const NO_TALISMAN = createGear({ id: '', skills: [], armorSockets: [], weaponSockets: [] })

export function appendBonuses(
  skills: readonly SkillLevel[],
  bonusIds: readonly string[],
): SkillLevel[] {
  return skills.concat(bonusIds.map((skillId) => ({ skillId, level: 1 })))
}

function createArmorGear(piece: Armor, isTranscended: boolean): Gear {
  const skills = appendBonuses(piece.skills, piece.bonusIds)
  const armorSockets = isTranscended ? piece.transcendedSockets : piece.sockets
  return createGear(
    { id: piece.id, skills, armorSockets, weaponSockets: [] },
    (isTranscended ? piece.defense.transcended : piece.defense.max) * DEFENSE_WEIGHT,
    piece.rank === 'low',
  )
}

function createWeaponGear(weapon: Weapon): Gear {
  const strength = weapon.attack * (1 + weapon.affinity * CRITICAL_BONUS_PER_AFFINITY_POINT)
  return createGear(
    { id: weapon.id, skills: weapon.skills, armorSockets: [], weaponSockets: weapon.sockets },
    weapon.defense * DEFENSE_WEIGHT + Math.round(strength),
    weapon.rank === 'low',
  )
}

/** Gear that tends to dominate comes first, which shortens every later dominance scan. */
function sortBestFirst(gear: Gear[]): Gear[] {
  const scored = gear.map((item) => {
    const size = item.armorSockets.concat(item.weaponSockets).reduce((sum, next) => sum + next, 0)
    return { item, score: size * FREE_SIZE_WEIGHT + item.baseScore }
  })
  return scored.sort((left, right) => right.score - left.score).map(({ item }) => item)
}

export function listSkillIds({ skills }: Pick<Gear, 'skills'>): string[] {
  return skills.map(({ skillId }) => skillId)
}

export function createGearIndex(catalog: SearchCatalog): GearIndex {
  const getArmorLists = memoizeByKey((isTranscended: boolean) =>
    memoizeByKey((part: ArmorPart) =>
      sortBestFirst(
        catalog.armor
          .filter((piece) => piece.part === part && !piece.isFullSetOnly)
          .map((piece) => createArmorGear(piece, isTranscended)),
      ),
    ),
  )
  return {
    skills: catalog.skills,
    getSkill: createTable('skill', () => catalog.skills).get,
    listDecorations: createGroupLookup(() => catalog.decorations, listSkillIds),
    listWeapons: memoizeByKey((type) =>
      sortBestFirst(catalog.weapons.filter((weapon) => weapon.type === type).map(createWeaponGear)),
    ),
    listArmor: (part, isTranscended) => getArmorLists(isTranscended)(part),
  }
}
