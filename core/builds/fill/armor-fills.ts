// Stage 2: every undominated way to fill the armor sockets. An armor decoration gives one level of
// one skill, and no skill has two of them, so a fill is a count per skill.
import type { Decoration } from '../../catalog'
import { MAX_AFFINITY } from '../damage/damage'
import type { Candidate, GainTables, RawFactors } from './gains'

/** No armor skill changes the critical or sharpness multiplier. */
export interface ArmorGain {
  flatAttack: number
  attackMultiplier: number
  affinity: number
}

interface ArmorFill extends ArmorGain {
  /**
   * The attack with the least and the most that other decorations can multiply it by. Attack is
   * linear between the two, so a fill that leads at both ends leads with any other decorations.
   */
  minAttack: number
  maxAttack: number
  /** A linked list, so that extending a fill copies nothing. */
  added: { decoration: Decoration; count: number; previous: ArmorFill } | null
}

/** In descending order a fill can be dominated only by an earlier one, so one pass is enough. */
function keepUndominated(fills: ArmorFill[]): ArmorFill[] {
  const front: ArmorFill[] = []
  fills
    .sort(
      (a, b) => b.affinity - a.affinity || b.minAttack - a.minAttack || b.maxAttack - a.maxAttack,
    )
    .forEach((fill) => {
      const dominator = front.findLast(
        (other) => other.minAttack >= fill.minAttack && other.maxAttack >= fill.maxAttack,
      )
      if (!dominator) front.push(fill)
    })
  return front
}

function getMaxMultiplier(gains: readonly RawFactors[]): number {
  return Math.max(...gains.map((gain) => gain.attackMultiplier))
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
  base: RawFactors,
  weaponAttack: number,
): ArmorFill[] {
  const usefulAffinity = Math.max(0, MAX_AFFINITY - base.affinity)
  const minAttack = weaponAttack * base.attackMultiplier
  const maxAttack = [...gainTables.values()].reduce(
    (attack, gains) => attack * getMaxMultiplier(gains),
    minAttack,
  )

  function extendFill(
    previous: ArmorFill,
    decoration: Decoration,
    count: number,
    gain: ArmorGain,
  ): ArmorFill {
    const flatAttack = previous.flatAttack + gain.flatAttack
    const attackMultiplier = previous.attackMultiplier * gain.attackMultiplier
    return {
      flatAttack,
      attackMultiplier,
      affinity: Math.min(usefulAffinity, previous.affinity + gain.affinity),
      minAttack: minAttack * attackMultiplier + flatAttack,
      maxAttack: maxAttack * attackMultiplier + flatAttack,
      added: { decoration, count, previous },
    }
  }

  // Decorations are taken largest first, so each earlier one occupies a socket that the current one
  // would fit. What a fill leaves free therefore depends only on its count, the index of `fronts`.
  let fronts: ArmorFill[][] = [
    [{ flatAttack: 0, attackMultiplier: 1, affinity: 0, minAttack, maxAttack, added: null }],
  ]
  const largestFirst = [...candidates].sort((a, b) => b.decoration.size - a.decoration.size)
  for (const { decoration, availableCount } of largestFirst) {
    const gains = decoration.skills.flatMap(({ skillId }) => gainTables.get(skillId) ?? [])
    const fittingSocketCount = socketSizes.filter((size) => size >= decoration.size).length
    const extended = fronts.map((front) => [...front])
    fronts.forEach((front, usedCount) => {
      gains.forEach((gain, count) => {
        if (count === 0 || count > availableCount || usedCount + count > fittingSocketCount) return
        const target = (extended[usedCount + count] ??= [])
        front.forEach((previous) => target.push(extendFill(previous, decoration, count, gain)))
      })
    })
    fronts = extended.map(keepUndominated)
  }
  return keepUndominated(fronts.flat())
}
