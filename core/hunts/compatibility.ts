import { groupBy } from '../common/collections'
import { getBandIndex } from './rank-bands'
import type { PlayProfile } from './types'

export interface Block {
  blockerId: string
  blockedId: string
}

/** True when either hunter has blocked the other. */
export type BlockCheck = (userId: string, otherUserId: string) => boolean

export function createBlockCheck(blocks: readonly Block[]): BlockCheck {
  const blockedIds = new Map<string, Set<string>>()
  for (const [blockerId, ownBlocks] of groupBy(blocks, (block) => [block.blockerId])) {
    blockedIds.set(blockerId, new Set(ownBlocks.map((block) => block.blockedId)))
  }
  const hasBlocked: BlockCheck = (blockerId, blockedId) =>
    blockedIds.get(blockerId)?.has(blockedId) ?? false
  return (userId, otherUserId) => hasBlocked(userId, otherUserId) || hasBlocked(otherUserId, userId)
}

/** Two hunters can share a game session only when their networks are equal. */
export function getNetwork({ platform, crossplay }: PlayProfile): string {
  return crossplay ? 'crossplay' : platform
}

export function canPlayTogether(left: PlayProfile, right: PlayProfile): boolean {
  return getNetwork(left) === getNetwork(right)
}

export function isWithinOneBand(left: PlayProfile, right: PlayProfile): boolean {
  return Math.abs(getBandIndex(left.hunterRank) - getBandIndex(right.hunterRank)) <= 1
}
