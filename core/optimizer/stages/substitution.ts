// Stage 8: brings back the dominated armor that the search skipped.
//
// Replacing each dominated piece of a set with its dominator, one at a time, leads to a set of
// undominated pieces without ever lowering the score. So every set above the cutoff is reached by
// walking those replacements backward from a ranked set, through sets that are all above the cutoff.
import { memoizeByKey } from '../../common/memoize'
import { rankByGain, type Choice } from '../scoring/gain'
import type { Ranking } from '../scoring/ranking'
import {
  createTotals,
  EQUIP,
  getOptimisticScore,
  scoreTotals,
  UNEQUIP,
  updateTotals,
  type RunningTotals,
} from '../scoring/running-totals'
import type { Steps } from '../types'
import type { Candidate } from './candidates'
import type { Kit } from './kits'
import type { RequirementMap } from './requirements'

interface Walk {
  ranking: Ranking
  totals: RunningTotals
  pieces: Candidate[]
  listSubstitutes: (piece: Candidate) => Choice[]
}

/** Parts before `firstPart` stay as they are, so that each combination is visited once. */
function substituteFrom(walk: Walk, kit: Kit, firstPart: number): void {
  const { ranking, totals, pieces } = walk
  for (let part = firstPart, original; (original = pieces[part]); part++) {
    if (original.dominated === null) continue
    const substitutes = walk.listSubstitutes(original)
    updateTotals(totals, original, UNEQUIP)
    const partialScore = getOptimisticScore(totals)
    for (let index = 0, choice; (choice = substitutes[index]); index++) {
      const cutoff = ranking.getCutoff()
      if (partialScore + choice.gain.score <= cutoff) break
      updateTotals(totals, choice.candidate, EQUIP)
      const score = scoreTotals(totals, kit.source.minFreeCount)
      if (score > cutoff) {
        pieces[part] = choice.candidate
        ranking.offer(kit, pieces, score)
        substituteFrom(walk, kit, part)
      }
      updateTotals(totals, choice.candidate, UNEQUIP)
    }
    pieces[part] = original
    updateTotals(totals, original, EQUIP)
  }
}

export function* substitutePieces(
  requirements: RequirementMap,
  kits: readonly Kit[],
  ranking: Ranking,
): Steps {
  const listSubstitutes = memoizeByKey((piece: Candidate) => rankByGain(piece.dominated ?? []))
  for (const set of ranking.sets.slice()) {
    if (set.score <= ranking.getCutoff()) return
    const totals = createTotals(requirements)
    const walk = { ranking, totals, pieces: set.pieces.slice(), listSubstitutes }
    set.pieces.forEach((piece) => updateTotals(totals, piece, EQUIP))
    for (const kit of kits) {
      updateTotals(totals, kit, EQUIP)
      if (scoreTotals(totals, kit.source.minFreeCount) > ranking.getCutoff()) {
        substituteFrom(walk, kit, 0)
        yield
      }
      updateTotals(totals, kit, UNEQUIP)
    }
  }
}
