// Stage 8: brings back the dominated armor that the search skipped.
//
// Replacing each dominated piece of a set with its dominator, one at a time, leads to a set of
// undominated pieces without ever lowering the score. So every set above the cutoff is reached by
// walking those replacements backward from a ranked set, through sets that are all above the cutoff.
import { memoizeByKey } from '../../common/memoize'
import { rankByGain } from '../scoring/gain'
import type { Choice } from '../scoring/gain'
import type { Ranking } from '../scoring/ranking'
import {
  createTally,
  EQUIP,
  getOptimisticScore,
  scoreTally,
  UNEQUIP,
  updateTally,
} from '../scoring/tally'
import type { Tally } from '../scoring/tally'
import type { Steps } from '../types'
import type { Candidate } from './candidates'
import type { Kit } from './kits'
import type { RequirementMap } from './requirements'

interface Walk {
  ranking: Ranking
  tally: Tally
  pieces: Candidate[]
  listSubstitutes: (piece: Candidate) => Choice[]
}

/** Parts before `firstPart` stay as they are, so that each combination is visited once. */
function substituteFrom(walk: Walk, kit: Kit, firstPart: number): void {
  const { ranking, tally, pieces } = walk
  for (let part = firstPart, original; (original = pieces[part]); part++) {
    if (original.dominated === null) continue
    const substitutes = walk.listSubstitutes(original)
    updateTally(tally, original, UNEQUIP)
    const partialScore = getOptimisticScore(tally)
    for (let index = 0, choice; (choice = substitutes[index]); index++) {
      const cutoff = ranking.getCutoff()
      if (partialScore + choice.gain.score <= cutoff) break
      updateTally(tally, choice.candidate, EQUIP)
      const score = scoreTally(tally, kit.source.minFreeCount)
      if (score > cutoff) {
        pieces[part] = choice.candidate
        ranking.offer(kit, pieces, score)
        substituteFrom(walk, kit, part)
      }
      updateTally(tally, choice.candidate, UNEQUIP)
    }
    pieces[part] = original
    updateTally(tally, original, EQUIP)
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
    const tally = createTally(requirements)
    const walk = { ranking, tally, pieces: set.pieces.slice(), listSubstitutes }
    set.pieces.forEach((piece) => updateTally(tally, piece, EQUIP))
    for (const kit of kits) {
      updateTally(tally, kit, EQUIP)
      if (scoreTally(tally, kit.source.minFreeCount) > ranking.getCutoff()) {
        substituteFrom(walk, kit, 0)
        yield
      }
      updateTally(tally, kit, UNEQUIP)
    }
  }
}
