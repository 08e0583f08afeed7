import { randomUUID } from 'node:crypto'

import type { WeaponType } from '../../core/catalog'
import type { RouteInput } from '../../core/contract'
import { MAX_HUNTER_RANK, type HunterSummary } from '../../core/contract/hunter'
import { MAX_PARTY_SIZE, rollQuest } from '../../core/hunts'

/** Every test login has at least this rank. */
const MAX_QUEST_RANK = 50

export interface PostWording {
  note: string
  weaponWanted?: WeaponType
}

/** A post for a rolled quest that `author` and every test login can take. */
export function buildPostInput(
  author: HunterSummary,
  wording: PostWording,
): RouteInput<'createPost'> {
  const lowestRank = Math.min(author.hunterRank ?? 1, MAX_QUEST_RANK)
  return {
    requestId: randomUUID(),
    questId: rollQuest({ lowestRank, partySize: MAX_PARTY_SIZE }).id,
    rankMin: 1,
    rankMax: MAX_HUNTER_RANK,
    weaponWanted: null,
    ...wording,
  }
}
