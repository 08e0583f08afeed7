import { HOUR_MS } from '../common/time'
import { MAX_HUNTER_RANK } from '../contract/hunter'
import { canPlayTogether } from './compatibility'
import { getPartyCapacity, getQuestMinRank } from './quests'
import { isRankInRange } from './rank-bands'
import type { LfgPost, PlayProfile, PostFilter, RankRange } from './types'

export const POST_LIFETIME_MS = HOUR_MS

type JoinRefusal = 'party_full' | 'crossplay_mismatch' | 'rank_too_low' | 'rank_out_of_range'

interface Seats {
  questId: string
  members: readonly PlayProfile[]
}

/** Why `hunter` cannot sit in the party at all, even when invited. */
export function findSeatRefusal(hunter: PlayProfile, party: Seats): JoinRefusal | null {
  if (party.members.length >= getPartyCapacity(party.questId)) return 'party_full'
  const isReachable = party.members.every((member) => canPlayTogether(hunter, member))
  return isReachable ? null : 'crossplay_mismatch'
}

/** Why `hunter` cannot join from the board. */
export function findPostRefusal(hunter: PlayProfile, post: Seats & RankRange): JoinRefusal | null {
  const seatRefusal = findSeatRefusal(hunter, post)
  if (seatRefusal) return seatRefusal
  if (hunter.hunterRank < getQuestMinRank(post.questId)) return 'rank_too_low'
  return isRankInRange(hunter.hunterRank, post) ? null : 'rank_out_of_range'
}

export function matchesPostFilter(
  post: Pick<LfgPost, keyof PostFilter>,
  { questId, weaponWanted, region, rankMin = 1, rankMax = MAX_HUNTER_RANK }: PostFilter,
): boolean {
  return (
    (questId === undefined || post.questId === questId) &&
    (weaponWanted === undefined || post.weaponWanted === weaponWanted) &&
    (region === undefined || post.region === region) &&
    post.rankMin <= rankMax &&
    post.rankMax >= rankMin
  )
}

export type PostCursor = Pick<LfgPost, 'createdAt' | 'id'>

/** The board's order: newest first, then by descending id. */
export function comparePosts(left: PostCursor, right: PostCursor): number {
  return right.createdAt - left.createdAt || Number(right.id > left.id) - Number(right.id < left.id)
}
