// Stage 4: the best weapon and weapon decorations for what a talisman contributes to them.
import type { Decoration } from '../../catalog'
import type { Gear } from '../gear'
import {
  createTotals,
  EQUIP,
  UNEQUIP,
  updateTotals,
  type RunningTotals,
} from '../scoring/running-totals'
import { FREE_SIZE_WEIGHT, getFreeSize } from '../scoring/sockets'
import {
  createCandidate,
  findGrant,
  getSignature,
  selectUndominated,
  type Goal,
} from './candidates'
import type { Pool } from './pool'
import type { Requirement, RequirementMap } from './requirements'
import { selectDecorations, sumLevels, type OwnedDecoration } from './weapon-decorations'

export interface WeaponFill {
  weapon: Gear
  decorations: Decoration[]
  /** Empty weapon sockets, counted up to the query's minimum. */
  freeCount: number
  score: number
}

interface FillSearch {
  totals: RunningTotals
  /** Each requirement with the decorations that supply it, fewest first. */
  suppliers: { requirement: Requirement; decorations: OwnedDecoration[] }[]
  maxLevelsPerDecoration: number
  minFreeSlots: number
  goal: Goal
  placed: Decoration[]
  fills: WeaponFill[]
}

function isDominated(fills: WeaponFill[], freeCount: number, score: number): boolean {
  for (let index = 0, fill; (fill = fills[index]); index++) {
    if (fill.freeCount >= freeCount && fill.score >= score) return true
  }
  return false
}

/** Meets the requirements in order. `firstIndex` keeps one multiset from being tried in two orders. */
function fillSockets(search: FillSearch, weapon: Gear, position: number, firstIndex: number): void {
  const { totals } = search
  // Every further decoration takes a socket, so these are upper bounds, and exact once none is needed.
  const slack1 = totals.slack1 - Math.ceil(totals.shortfall / search.maxLevelsPerDecoration)
  if (slack1 < 0 || totals.slack2 < 0 || totals.slack3 < 0) return
  const freeCount = slack1 < search.minFreeSlots ? slack1 : search.minFreeSlots
  const score =
    search.goal === 'best'
      ? getFreeSize(slack1, totals.slack2, totals.slack3) * FREE_SIZE_WEIGHT + totals.baseScore
      : 0
  if (isDominated(search.fills, freeCount, score)) return

  let supplier = search.suppliers[position]
  while (supplier && supplier.requirement.missing <= 0) {
    supplier = search.suppliers[++position]
    firstIndex = 0
  }
  if (!supplier) {
    search.fills = search.fills.filter((fill) => fill.freeCount > freeCount || fill.score > score)
    search.fills.push({ weapon, decorations: search.placed.slice(), freeCount, score })
    return
  }
  for (let index = firstIndex, candidate; (candidate = supplier.decorations[index]); index++) {
    const ownedDecoration = candidate.source
    if (ownedDecoration.count === 0) continue
    ownedDecoration.count--
    search.placed.push(ownedDecoration.decoration)
    updateTotals(totals, candidate, EQUIP)
    fillSockets(search, weapon, position, index)
    updateTotals(totals, candidate, UNEQUIP)
    search.placed.pop()
    ownedDecoration.count++
  }
}

/**
 * Returns a function from a talisman to its best fills. There can be several, because a fill with a
 * lower score is still useful if it leaves more sockets empty toward the free-slot minimum.
 */
export function createWeaponSolver(
  pool: Pool,
  requirements: RequirementMap,
  minFreeSlots: number,
  goal: Goal,
): (talisman: Gear) => WeaponFill[] {
  const weapons = selectUndominated(pool.weapons, 'weapon', requirements, goal)
  const decorations = selectDecorations(pool, requirements)
  const search: FillSearch = {
    totals: createTotals(requirements),
    suppliers: Array.from(requirements.values(), (requirement) => ({
      requirement,
      decorations: decorations.filter(({ grants }) => findGrant(grants, requirement)),
    })).sort((left, right) => left.decorations.length - right.decorations.length),
    maxLevelsPerDecoration: Math.max(1, ...decorations.map(sumLevels)),
    minFreeSlots,
    goal,
    placed: [],
    fills: [],
  }
  const fillsBySignature = new Map<string, WeaponFill[]>()

  return (talisman) => {
    const contribution = createCandidate(
      talisman,
      talisman.skills,
      requirements,
      talisman.weaponCounts,
      0,
    )
    const signature = getSignature(contribution)
    const knownFills = fillsBySignature.get(signature)
    if (knownFills) return knownFills

    search.fills = []
    updateTotals(search.totals, contribution, EQUIP)
    weapons.forEach((weapon) => {
      updateTotals(search.totals, weapon, EQUIP)
      fillSockets(search, weapon.source, 0, 0)
      updateTotals(search.totals, weapon, UNEQUIP)
    })
    updateTotals(search.totals, contribution, UNEQUIP)
    fillsBySignature.set(signature, search.fills)
    return search.fills
  }
}
