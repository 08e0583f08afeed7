// Stage 2: every undominated way to fill the armor sockets. An armor decoration gives one level of
// one skill, and no skill has two of them, so a fill is a count per skill.
import type { Decoration } from '../../catalog'
import { MAX_AFFINITY } from '../damage/damage'
import type { Candidate, GainTables } from './gains'

/** No armor skill changes the critical or sharpness multiplier. */
export interface ArmorGain {
  flatAttack: number
  attackMultiplier: number
  affinity: number
}

export interface ArmorFill extends ArmorGain {
  /** A linked list, so that extending a fill copies nothing. */
  added: { decoration: Decoration; count: number; previous: ArmorFill } | null
}

function isAtLeastAsGood(a: ArmorGain, b: ArmorGain): boolean {
  return (
    a.flatAttack >= b.flatAttack &&
    a.affinity >= b.affinity &&
    a.attackMultiplier >= b.attackMultiplier
  )
}

/** Keeps `front` a Pareto front. Of two equal fills, the earlier one stays. */
function insertUndominated(front: ArmorFill[], fill: ArmorFill): ArmorFill[] {
  if (front.some((other) => isAtLeastAsGood(other, fill))) return front
  const updated = front.filter((other) => !isAtLeastAsGood(fill, other))
  updated.push(fill)
  return updated
}

export function listFillDecorations({ added }: ArmorFill): Decoration[] {
  if (!added) return []
  return [
    ...listFillDecorations(added.previous),
    ...Array<Decoration>(added.count).fill(added.decoration),
  ]
}

export function listArmorFills(
  candidates: readonly Candidate[],
  socketSizes: readonly number[],
  gainTables: GainTables,
  baseAffinity: number,
): ArmorFill[] {
  const usefulAffinity = Math.max(0, MAX_AFFINITY - baseAffinity)
  // Decorations are taken largest first, so each earlier one occupies a socket that the current one
  // would fit. What a fill leaves free therefore depends only on its count, the index of `fronts`.
  const fronts: ArmorFill[][] = [[{ flatAttack: 0, attackMultiplier: 1, affinity: 0, added: null }]]
  const largestFirst = [...candidates].sort((a, b) => b.decoration.size - a.decoration.size)

  for (const { decoration, availableCount } of largestFirst) {
    const gains = decoration.skills.flatMap(({ skillId }) => gainTables.get(skillId) ?? [])
    const fittingSocketCount = socketSizes.filter((size) => size >= decoration.size).length
    const previousFronts = [...fronts]
    previousFronts.forEach((front, usedCount) => {
      gains.forEach((gain, count) => {
        if (count === 0 || count > availableCount || usedCount + count > fittingSocketCount) return
        front.forEach((previous) => {
          fronts[usedCount + count] = insertUndominated(fronts[usedCount + count] ?? [], {
            flatAttack: previous.flatAttack + gain.flatAttack,
            attackMultiplier: previous.attackMultiplier * gain.attackMultiplier,
            affinity: Math.min(usefulAffinity, previous.affinity + gain.affinity),
            added: { decoration, count, previous },
          })
        })
      })
    })
  }
  return fronts.flat().reduce(insertUndominated, [])
}
