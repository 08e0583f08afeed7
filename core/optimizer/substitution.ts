// Stage 8: brings back the dominated armor that the search skipped.
//
// Replacing each dominated piece of a set with its dominator, one at a time, leads to a set of
// undominated pieces without ever lowering the score. So every set above the cutoff is reached by
// walking those replacements backward from a ranked set, through sets that are all above the cutoff.
import type { Candidate } from './candidates'
import type { Kit } from './kits'
import type { Ranking } from './ranking'
import type { RequirementMap } from './requirements'
import { FREE_SIZE_WEIGHT } from './sockets'
import { createTally, EQUIP, scoreTally, UNEQUIP, updateTally } from './tally'
import type { Tally } from './tally'
import type { Steps } from './types'
import { getGain } from './bounds'
import type { Choice } from './bounds'
import { memoize } from './gear'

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
    const partialScore =
      (tally.slack1 + tally.slack2 + tally.slack3) * FREE_SIZE_WEIGHT + tally.baseScore
    for (let index = 0, choice; (choice = substitutes[index]); index++) {
      const cutoff = ranking.getCutoff()
      if (partialScore + choice.gain.score <= cutoff) break
      updateTally(tally, choice.piece, EQUIP)
      const score = scoreTally(tally, kit.source.minFreeCount)
      if (score > cutoff) {
        pieces[part] = choice.piece
        ranking.offer(kit, pieces, score)
        substituteFrom(walk, kit, part)
      }
      updateTally(tally, choice.piece, UNEQUIP)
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
  const listSubstitutes = memoize((piece: Candidate) =>
    (piece.dominated ?? [])
      .map((substitute) => ({ piece: substitute, gain: getGain(substitute) }))
      .sort((left, right) => right.gain.score - left.gain.score),
  )
  for (const set of ranking.sets.slice()) {
    if (set.score <= ranking.getCutoff()) return
    const tally = createTally(requirements)
    const walk = { ranking, tally, pieces: set.pieces.slice(), listSubstitutes }
    set.pieces.forEach((piece) => updateTally(tally, piece, EQUIP))
    kits.forEach((kit) => {
      updateTally(tally, kit, EQUIP)
      const score = scoreTally(tally, kit.source.minFreeCount)
      if (score > ranking.getCutoff()) substituteFrom(walk, kit, 0)
      updateTally(tally, kit, UNEQUIP)
    })
    yield
  }
}
