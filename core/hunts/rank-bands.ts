import { MAX_HUNTER_RANK } from '../contract/hunter'
import type { RankRange } from './types'

/** The game's own gates: high rank, the tempered tiers, and nine-star hunts. */
export const RANK_BANDS: readonly RankRange[] = [
  { rankMin: 1, rankMax: 8 },
  { rankMin: 9, rankMax: 20 },
  { rankMin: 21, rankMax: 40 },
  { rankMin: 41, rankMax: 99 },
  { rankMin: 100, rankMax: MAX_HUNTER_RANK },
]

export function getBandIndex(hunterRank: number): number {
  return RANK_BANDS.findIndex(({ rankMax }) => hunterRank <= rankMax)
}

/** The ranks at most one band away from `hunterRank`. */
export function getCompatibleRanks(hunterRank: number): RankRange {
  const bandIndex = getBandIndex(hunterRank)
  return {
    rankMin: RANK_BANDS[bandIndex - 1]?.rankMin ?? 1,
    rankMax: RANK_BANDS[bandIndex + 1]?.rankMax ?? MAX_HUNTER_RANK,
  }
}

export function isRankInRange(hunterRank: number, { rankMin, rankMax }: RankRange): boolean {
  return rankMin <= hunterRank && hunterRank <= rankMax
}

export function getLowestRank(hunters: readonly { hunterRank: number }[]): number {
  return Math.min(...hunters.map(({ hunterRank }) => hunterRank))
}
