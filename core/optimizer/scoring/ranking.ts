import type { Candidate } from '../stages/candidates'
import type { Kit } from '../stages/kits'
import { INVALID_SCORE } from './running-totals'

export interface RankedSet {
  kit: Kit
  /** In the order of `ARMOR_PARTS`. */
  pieces: Candidate[]
  score: number
}

export interface Ranking {
  /** Best first. */
  sets: readonly RankedSet[]
  /** The score that a set must exceed to be kept. */
  getCutoff: () => number
  offer: (kit: Kit, pieces: readonly Candidate[], score: number) => void
}

function haveSamePieces(left: readonly Candidate[], right: readonly Candidate[]): boolean {
  for (let index = 0; index < left.length; index++) if (left[index] !== right[index]) return false
  return true
}

/** Keeps the best `capacity` distinct armor combinations, each at its best score. */
export function createRanking(capacity: number): Ranking {
  const sets: RankedSet[] = []
  return {
    sets,
    getCutoff: () => sets[capacity - 1]?.score ?? INVALID_SCORE,
    offer(kit, pieces, score) {
      // An insertion sort that stops at the combination's earlier entry, or drops the last one.
      let pendingSet: RankedSet = { kit, pieces: pieces.slice(), score }
      for (let index = 0, set; (set = sets[index]); index++) {
        if (set.score < score) {
          sets[index] = pendingSet
          pendingSet = set
        }
        if (haveSamePieces(set.pieces, pieces)) return
      }
      if (sets.length < capacity) sets.push(pendingSet)
    },
  }
}

/** Keeps the first valid set, then raises the cutoff so that the search ends. */
export function createFirstSetRanking(): Ranking {
  const { sets, offer } = createRanking(1)
  return { sets, getCutoff: () => (sets.length > 0 ? Infinity : INVALID_SCORE), offer }
}
