import { findQuest } from '../../../core/catalog'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { getLowestRank, getPartyCapacity, isGroupQuest, type Player } from '../../../core/hunts'
import type { PartyRecord } from './stores'

export function requirePlayer({ id, hunterRank, platform, crossplay }: Account): Player {
  if (hunterRank === null || platform === null) throw new ApiError('hunter_profile_required')
  return { userId: id, hunterRank, platform, crossplay }
}

export function assertQuestFits(questId: string, hunters: readonly { hunterRank: number }[]): void {
  const quest = findQuest(questId)
  if (!quest || !isGroupQuest(quest)) throw new ApiError('quest_unavailable')
  if (getLowestRank(hunters) < quest.minHunterRank) throw new ApiError('rank_too_low')
  if (hunters.length > getPartyCapacity(questId)) throw new ApiError('quest_too_small')
}

export function assertLeader(party: PartyRecord, userId: string): void {
  if (party.leaderId !== userId) throw new ApiError('not_party_leader')
}

export function assertForming(party: PartyRecord): void {
  if (party.hunt) throw new ApiError('hunt_in_progress')
}
