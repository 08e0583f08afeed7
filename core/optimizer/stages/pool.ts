// Stage 1: the gear that a query allows.
import { ARMOR_PARTS } from '../../catalog'
import { appendBonuses, createGear, NO_TALISMAN, type Gear, type GearIndex } from '../gear'
import type { Query, Steps } from '../types'

export interface Pool {
  index: GearIndex
  weapons: readonly Gear[]
  /** Includes `NO_TALISMAN`. */
  talismans: readonly Gear[]
  /** One list per entry of `ARMOR_PARTS`. */
  armor: readonly (readonly Gear[])[]
  getOwnedCount: (decorationId: string) => number
}

const ITEMS_PER_STEP = 64

export function* forEachInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Steps {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach(visit)
    yield
  }
}

function selectWeapons(index: GearIndex, query: Query): Gear[] {
  const { pinnedWeapon, isLowRankOnly } = query
  const weapons = index
    .listWeapons(query.weaponType)
    .filter((weapon) => weapon.isLowRank || !isLowRankOnly)
  if (!pinnedWeapon) return weapons
  return weapons
    .filter((weapon) => weapon.id === pinnedWeapon.weaponId)
    .map((weapon) => ({ ...weapon, skills: appendBonuses(weapon.skills, pinnedWeapon.bonusIds) }))
}

function* selectArmor(index: GearIndex, query: Query): Steps<Gear[][]> {
  const excludedIds = new Set(query.excludedArmorIds)
  const unplacedPinIds = new Set(query.pinnedArmorIds)
  const isAllowed = (piece: Gear): boolean =>
    (piece.isLowRank || !query.isLowRankOnly) && !excludedIds.has(piece.id)
  const armor: Gear[][] = []
  for (const part of ARMOR_PARTS) {
    const pieces = index.listArmor(part, query.isTranscended)
    const pinned = pieces.find((piece) => unplacedPinIds.has(piece.id))
    if (pinned) unplacedPinIds.delete(pinned.id)
    armor.push((pinned ? [pinned] : pieces).filter(isAllowed))
    yield
  }
  // A second pin on one part, or a pin on a piece that is never searched, cannot be worn.
  return unplacedPinIds.size > 0 ? armor.map(() => []) : armor
}

export function* createPool(index: GearIndex, query: Query): Steps<Pool> {
  const weapons = selectWeapons(index, query)
  const talismans = [NO_TALISMAN]
  yield* forEachInSteps(query.talismans, (talisman) => talismans.push(createGear(talisman)))
  const armor = yield* selectArmor(index, query)
  const getOwnedCount = (id: string): number => query.decorationLimits[id] ?? Infinity
  return { index, weapons, talismans, armor, getOwnedCount }
}
