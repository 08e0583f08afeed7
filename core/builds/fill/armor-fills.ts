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

/** The hottest loop of the search; an indexed loop avoids a call per comparison on Hermes. */
function isDominated(
  { flatAttack, affinity, attackMultiplier }: ArmorGain,
  front: readonly ArmorGain[],
): boolean {
  for (let index = front.length - 1; index >= 0; index--) {
    const other = front[index]
    if (
      other &&
      other.flatAttack >= flatAttack &&
      other.affinity >= affinity &&
      other.attackMultiplier >= attackMultiplier
    )
      return true
  }
  return false
}

/** In descending order a fill can be dominated only by an earlier one, so one pass is enough. */
function keepUndominated(fills: ArmorFill[]): ArmorFill[] {
  const front: ArmorFill[] = []
  fills
    .sort(
      (a, b) =>
        b.attackMultiplier - a.attackMultiplier ||
        b.affinity - a.affinity ||
        b.flatAttack - a.flatAttack,
    )
    .forEach((fill) => {
      if (!isDominated(fill, front)) front.push(fill)
    })
  return front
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
  let fronts: ArmorFill[][] = [[{ flatAttack: 0, attackMultiplier: 1, affinity: 0, added: null }]]
  const steps = candidates
    .map(({ decoration, availableCount }) => {
      const gains = decoration.skills
        .flatMap(({ skillId }) => gainTables.get(skillId) ?? [])
        .slice(0, availableCount + 1)
      return {
        decoration,
        gains,
        maxMultiplier: Math.max(...gains.map((gain) => gain.attackMultiplier)),
      }
    })
    // Multipliers go last within a size, which keeps the fronts two-dimensional until then.
    .sort((a, b) => b.decoration.size - a.decoration.size || a.maxMultiplier - b.maxMultiplier)

  for (const { decoration, gains } of steps) {
    const fittingSocketCount = socketSizes.filter((size) => size >= decoration.size).length
    const extended = fronts.map((front) => [...front])
    fronts.forEach((front, usedCount) => {
      gains.forEach((gain, count) => {
        if (count === 0 || usedCount + count > fittingSocketCount) return
        const target = (extended[usedCount + count] ??= [])
        front.forEach((previous) =>
          target.push({
            flatAttack: previous.flatAttack + gain.flatAttack,
            attackMultiplier: previous.attackMultiplier * gain.attackMultiplier,
            affinity: Math.min(usefulAffinity, previous.affinity + gain.affinity),
            added: { decoration, count, previous },
          }),
        )
      })
    })
    fronts = extended.map(keepUndominated)
  }
  return keepUndominated(fronts.flat())
}
