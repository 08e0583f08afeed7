import { MINUTE_MS } from '../../common/time'
import type { Region } from '../../contract/hunter'
import { canPlayTogether, isWithinOneBand, type BlockCheck } from '../compatibility'
import { getPartyCapacity, getQuestMinRank } from '../quests'
import { getCompatibleRanks } from '../rank-bands'
import type { Player, RankRange, SearchCriteria } from '../types'

/** How long the oldest ticket waits for a full party before a smaller one forms. */
export const SMALL_PARTY_DELAY_MS = 5_000
export const SEARCH_TIMEOUT_MS = 5 * MINUTE_MS
/** A hunter without a socket for longer than this is skipped, and keeps their queue position. */
export const DISCONNECT_GRACE_MS = 30_000

export interface WaitingTicket extends Player, SearchCriteria {
  createdAt: number
}

/** A party whose open seats the matchmaker fills. */
export interface OpenParty {
  id: string
  region: Region
  questId: string
  members: readonly Player[]
  /** Hunters who left or were kicked, and are not matched into this party again. */
  formerMemberIds: readonly string[]
}

export interface Queue<Ticket extends WaitingTicket = WaitingTicket> {
  tickets: readonly Ticket[]
  /** Oldest first. */
  openParties: readonly OpenParty[]
  isBlocked: BlockCheck
}

/** The ranks of the hunters whom a search at `hunterRank` for `questId` can match. */
export function getMatchableRanks(hunterRank: number, questId: string | null): RankRange {
  const { rankMin, rankMax } = getCompatibleRanks(hunterRank)
  return { rankMin: Math.max(rankMin, getQuestMinRank(questId)), rankMax }
}

function arePlayersCompatible(left: Player, right: Player, isBlocked: BlockCheck): boolean {
  return (
    canPlayTogether(left, right) &&
    isWithinOneBand(left, right) &&
    !isBlocked(left.userId, right.userId)
  )
}

function acceptsQuest(ticket: WaitingTicket, questId: string | null): boolean {
  return (
    (ticket.questId === null || ticket.questId === questId) &&
    ticket.hunterRank >= getQuestMinRank(questId)
  )
}

export function areTicketsCompatible(
  left: WaitingTicket,
  right: WaitingTicket,
  isBlocked: BlockCheck,
): boolean {
  const questId = left.questId ?? right.questId
  return (
    left.region === right.region &&
    acceptsQuest(left, questId) &&
    acceptsQuest(right, questId) &&
    arePlayersCompatible(left, right, isBlocked)
  )
}

export function canFillSeat(
  ticket: WaitingTicket,
  party: OpenParty,
  isBlocked: BlockCheck,
): boolean {
  return (
    ticket.region === party.region &&
    acceptsQuest(ticket, party.questId) &&
    party.members.length < getPartyCapacity(party.questId) &&
    party.members.every((member) => arePlayersCompatible(ticket, member, isBlocked)) &&
    !party.formerMemberIds.includes(ticket.userId)
  )
}
