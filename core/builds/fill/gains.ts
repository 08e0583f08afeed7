// Stage 1: reduce each skill to what its extra levels add to the factors of effective raw.
// Effective raw never falls when one of these factors rises, which every later prune relies on.
import { getSkill, type Decoration } from '../../catalog'
import { listModifiersOfSkill } from '../damage/conditions'
import { evaluateDamage, getHandicraftSkill } from '../damage/damage'
import { combineEffects, type DamageInput } from '../damage/effects'

export interface RawFactors {
  flatAttack: number
  attackMultiplier: number
  affinity: number
  criticalMultiplier: number
  sharpnessMultiplier: number
}

/** By skill id. Entry `n` is the change that `n` more levels make; the last entry is at the cap. */
export type GainTables = ReadonlyMap<string, readonly RawFactors[]>

export interface Candidate {
  decoration: Decoration
  availableCount: number
}

export function measureRawFactors(input: DamageInput): RawFactors {
  const { attack, attackMultiplier, affinity, criticalMultiplier } = combineEffects(input)
  return {
    flatAttack: attack,
    attackMultiplier,
    affinity: input.weapon.affinity + affinity,
    criticalMultiplier,
    sharpnessMultiplier: evaluateDamage(input).sharpnessMultipliers.raw,
  }
}

/** Only one skill changes each of the critical and sharpness multipliers, so they can be summed. */
export function addGain(factors: RawFactors, gain: RawFactors): RawFactors {
  return {
    flatAttack: factors.flatAttack + gain.flatAttack,
    attackMultiplier: factors.attackMultiplier * gain.attackMultiplier,
    affinity: factors.affinity + gain.affinity,
    criticalMultiplier: factors.criticalMultiplier + gain.criticalMultiplier,
    sharpnessMultiplier: factors.sharpnessMultiplier + gain.sharpnessMultiplier,
  }
}

export function computeGain(before: RawFactors, after: RawFactors): RawFactors {
  return {
    flatAttack: after.flatAttack - before.flatAttack,
    attackMultiplier: after.attackMultiplier / before.attackMultiplier,
    affinity: after.affinity - before.affinity,
    criticalMultiplier: after.criticalMultiplier - before.criticalMultiplier,
    sharpnessMultiplier: after.sharpnessMultiplier - before.sharpnessMultiplier,
  }
}

function isPositiveGain({ attackMultiplier, ...addends }: RawFactors): boolean {
  return attackMultiplier > 1 || Object.values(addends).some((value) => value > 0)
}

/** Covers the skills of `candidates` that can still raise a factor. */
export function createGainTables(input: DamageInput, candidates: readonly Candidate[]): GainTables {
  const base = measureRawFactors(input)
  const handicraftId = getHandicraftSkill().id
  const skillIds = new Set(
    candidates.flatMap(({ decoration }) => decoration.skills.map(({ skillId }) => skillId)),
  )
  const tables = new Map<string, RawFactors[]>()
  for (const skillId of skillIds) {
    if (listModifiersOfSkill(skillId).length === 0 && skillId !== handicraftId) continue
    const skillPoints = new Map(input.skillPoints)
    const gains = [computeGain(base, base)]
    for (
      let level = (skillPoints.get(skillId) ?? 0) + 1;
      level <= getSkill(skillId).maxLevel;
      level++
    ) {
      skillPoints.set(skillId, level)
      gains.push(computeGain(base, measureRawFactors({ ...input, skillPoints })))
    }
    if (gains.some(isPositiveGain)) tables.set(skillId, gains)
  }
  return tables
}
