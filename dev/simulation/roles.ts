import { randomUUID } from 'node:crypto'

import {
  findPostRefusal,
  getPartyCapacity,
  type SearchCriteria,
  type Ticket,
} from '../../core/hunts'
import type { SeededHunter } from '../seed/seed-context'
import { isSimulated } from './names'
import { buildPostInput, type PostWording } from './post-input'

/** What a simulated hunter does in a step without a party. */
export type Role = (hunter: SeededHunter, ticket: Ticket | null) => Promise<unknown>

/** Between them, these ranks can match a hunter of any rank on any quest. */
const SCOUT_RANKS = [99, 999, 20]

function startSearch(
  hunter: SeededHunter,
  criteria: Pick<SearchCriteria, 'questId' | 'region' | 'hunterRank'>,
): Promise<Ticket> {
  return hunter.call('startSearch', {
    ticketId: randomUUID(),
    platform: 'pc',
    crossplay: true,
    ...criteria,
  })
}

/** Searches at each rank in turn, and follows the hints to a hunter who waits in another region. */
export const scoutQueue: Role = async (hunter, ticket) => {
  if (ticket?.state === 'searching') {
    const ticketId = ticket.id
    const { peers, widenings } = await hunter.call('getSearchHints', { ticketId })
    if (peers.length > 0) return
    if (widenings[0]) return hunter.call('widenSearch', { ticketId, ...widenings[0].criteria })
    await hunter.call('cancelSearch', { ticketId })
  }
  const rankIndex = (SCOUT_RANKS.indexOf(ticket?.hunterRank ?? 0) + 1) % SCOUT_RANKS.length
  return startSearch(hunter, {
    questId: null,
    region: hunter.region,
    hunterRank: SCOUT_RANKS[rankIndex] ?? 1,
  })
}

/** Queues only while the party of `scout` has a seat, so simulated hunters never match one another. */
export function createFollowerRole(scout: SeededHunter): Role {
  return async (hunter, ticket) => {
    if (ticket?.state === 'searching') return hunter.call('cancelSearch', { ticketId: ticket.id })
    const { party, ticket: scoutTicket } = await scout.call('getHuntState')
    if (!scoutTicket || !party?.isMatchmaking || party.members.every(isSimulated)) return
    if (party.members.length === getPartyCapacity(party.questId)) return
    return startSearch(hunter, {
      questId: party.questId,
      region: party.region,
      hunterRank: scoutTicket.hunterRank,
    })
  }
}

export function createHostRole(wording: PostWording): Role {
  return (hunter) => hunter.call('createPost', buildPostInput(hunter, wording))
}

/** Joins real hunters' posts, but not those seeded before `startTime`. */
export function createJoinerRole(startTime: number): Role {
  return async (hunter) => {
    const profile = { hunterRank: hunter.hunterRank ?? 1, platform: 'pc', crossplay: true } as const
    const post = (await hunter.call('listPosts')).posts.find(
      (candidate) =>
        candidate.createdAt >= startTime &&
        !candidate.members.every(isSimulated) &&
        findPostRefusal(profile, candidate) === null,
    )
    return post && hunter.call('joinPost', { id: post.id })
  }
}
