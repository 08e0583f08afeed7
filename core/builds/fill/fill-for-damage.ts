import { listDecorations, type Decoration, type SocketType } from '../../catalog'
import type { DamageSwitches } from '../damage/conditions'
import { computeCriticalFactor, createDamageInput, evaluateDamage } from '../damage/damage'
import type { DamageInput } from '../damage/effects'
import { addDecorations } from '../edit'
import { countDecoration } from '../loadout'
import { listFreeSockets } from '../resolve'
import type { Loadout, Socket } from '../types'
import { listArmorFills, listFillDecorations, type ArmorGain } from './armor-fills'
import { createGainTables, measureRawFactors, type Candidate, type RawFactors } from './gains'
import { visitWeaponFills } from './weapon-fills'

export interface FillOptions {
  switches: DamageSwitches
  /** Includes the copies already in the loadout. Infinity for unlimited. */
  getOwnedCount: (decoration: Decoration) => number
}

const FLOAT_TOLERANCE = 1e-9

function scoreFill(weaponAttack: number, factors: RawFactors, armor: ArmorGain): number {
  const attack =
    weaponAttack * factors.attackMultiplier * armor.attackMultiplier +
    factors.flatAttack +
    armor.flatAttack
  const criticalFactor = computeCriticalFactor(
    factors.affinity + armor.affinity,
    factors.criticalMultiplier,
  )
  return attack * factors.sharpnessMultiplier * criticalFactor
}

/** No skill is on both weapon and armor decorations, so the two sides meet only in the score. */
function findBestDecorations(
  input: DamageInput,
  owned: readonly Candidate[],
  sockets: readonly Socket[],
): Decoration[] {
  const base = measureRawFactors(input)
  const gainTables = createGainTables(input, owned)
  const listCandidates = (type: SocketType): Candidate[] =>
    owned.filter(
      ({ decoration }) =>
        decoration.socketType === type &&
        decoration.skills.some(({ skillId }) => gainTables.has(skillId)),
    )
  const listSizes = (type: SocketType): number[] =>
    sockets.filter((socket) => socket.type === type).map(({ size }) => size)

  const armorFills = listArmorFills(
    listCandidates('armor'),
    listSizes('armor'),
    gainTables,
    base,
    input.weapon.attack,
  )
  const armorUpperBound: ArmorGain = {
    flatAttack: Math.max(...armorFills.map((fill) => fill.flatAttack)),
    attackMultiplier: Math.max(...armorFills.map((fill) => fill.attackMultiplier)),
    affinity: Math.max(...armorFills.map((fill) => fill.affinity)),
  }

  let bestScore = 0
  let bestDecorations: Decoration[] = []
  visitWeaponFills(
    listCandidates('weapon'),
    listSizes('weapon'),
    gainTables,
    base,
    (factors, decorations) => {
      // No armor fill exceeds the upper bound in any factor.
      if (scoreFill(input.weapon.attack, factors, armorUpperBound) <= bestScore) return
      armorFills.forEach((armorFill) => {
        const score = scoreFill(input.weapon.attack, factors, armorFill)
        if (score <= bestScore) return
        bestScore = score
        bestDecorations = [...decorations, ...listFillDecorations(armorFill)]
      })
    },
  )
  return bestDecorations
}

/** Leaves a socket free where its decoration adds nothing, as with affinity past 100%. */
function dropRedundantDecorations(
  input: DamageInput,
  decorations: readonly Decoration[],
): Decoration[] {
  const skillPoints = new Map(input.skillPoints)
  function addCopies(decoration: Decoration, count: number): void {
    for (const { skillId, level } of decoration.skills) {
      skillPoints.set(skillId, (skillPoints.get(skillId) ?? 0) + count * level)
    }
  }
  decorations.forEach((decoration) => addCopies(decoration, 1))
  const bestScore = evaluateDamage({ ...input, skillPoints }).effectiveRaw
  return decorations.filter((decoration) => {
    addCopies(decoration, -1)
    const isNeeded =
      evaluateDamage({ ...input, skillPoints }).effectiveRaw < bestScore - FLOAT_TOLERANCE
    if (isNeeded) addCopies(decoration, 1)
    return isNeeded
  })
}

/** Fills the free sockets with the owned decorations that give the highest effective raw. */
export function fillForDamage(loadout: Loadout, { switches, getOwnedCount }: FillOptions): Loadout {
  const input = createDamageInput(loadout, switches)
  if (!input) return loadout
  const owned = listDecorations()
    .map((decoration) => ({
      decoration,
      availableCount: getOwnedCount(decoration) - countDecoration(loadout, decoration.id),
    }))
    .filter(({ availableCount }) => availableCount > 0)
  const best = findBestDecorations(input, owned, listFreeSockets(loadout))
  return addDecorations(loadout, dropRedundantDecorations(input, best))
}
