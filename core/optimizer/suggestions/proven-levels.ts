// Lower bounds for "still fits". One valid set proves a level of every armor skill and bonus at
// once: what its gear has, plus as many decorations as its empty sockets take.
import { getSkillLevel } from '../../builds/totals'
import type { Skill } from '../../catalog'
import type { RankedSet } from '../scoring/ranking'
import { createTotals, EQUIP, updateTotals } from '../scoring/running-totals'
import { createCandidate } from '../stages/candidates'
import type { Pool } from '../stages/pool'
import { createArmorRequirements } from '../stages/requirements'
import type { Targets } from '../types'

export interface ProvenLevels {
  recordValidSet: (set: RankedSet) => void
  getLevel: (skill: Skill) => number
}

export function createProvenLevels(pool: Pool, targets: Targets): ProvenLevels {
  const requirements = createArmorRequirements(pool, targets)
  /** Levels of a skill or pieces of a bonus, by skill id. */
  const bestAmounts = new Map<string, number>()
  let bestCapacities = [0, 0, 0]

  /** `capacities[size - 1]` is how many more decorations of that size fit. */
  function countDecorations(skillId: string, capacities: number[]): number {
    const decoration = pool.index.listDecorations(skillId)[0]
    if (!decoration) return 0
    return Math.min(capacities[decoration.size - 1] ?? 0, pool.getOwnedCount(decoration.id))
  }

  return {
    recordValidSet({ kit, pieces }) {
      const { talisman, fill, minFreeCount } = kit.source
      const totals = createTotals(requirements)
      const amounts = new Map<string, number>()
      for (const gear of [talisman, fill.weapon, ...pieces.map(({ source }) => source)]) {
        updateTotals(
          totals,
          createCandidate(gear, gear.skills, requirements, gear.armorCounts, 0),
          EQUIP,
        )
        gear.skills.forEach(({ skillId, level }) =>
          amounts.set(skillId, (amounts.get(skillId) ?? 0) + level),
        )
      }
      const spareCount = totals.slack1 - minFreeCount
      const capacities = [
        spareCount,
        Math.min(spareCount, totals.slack2),
        Math.min(spareCount, totals.slack2, totals.slack3),
      ]
      bestCapacities = capacities.map((capacity, index) =>
        Math.max(capacity, bestCapacities[index] ?? 0),
      )
      amounts.forEach((amount, skillId) => {
        const total = amount + countDecorations(skillId, capacities)
        bestAmounts.set(skillId, Math.max(total, bestAmounts.get(skillId) ?? 0))
      })
    },
    getLevel(skill) {
      const amount = Math.max(
        bestAmounts.get(skill.id) ?? 0,
        countDecorations(skill.id, bestCapacities),
      )
      return getSkillLevel(skill, amount)
    },
  }
}
