import { randomUUID } from 'node:crypto'

import type { RouteInput } from '../../core/contract'
import type { Party } from '../../core/hunts'
import type { ApiCaller } from '../../dev/client/http-caller'

type Caller = { call: ApiCaller }

/** "The King's Triumphant Return": four players from HR 21. */
export const DEFAULT_QUEST_ID = 'quest-99'

export function createTicketInput(
  overrides: Partial<RouteInput<'startSearch'>> = {},
): RouteInput<'startSearch'> {
  return {
    ticketId: randomUUID(),
    questId: DEFAULT_QUEST_ID,
    hunterRank: 50,
    region: 'EU',
    platform: 'pc',
    crossplay: true,
    ...overrides,
  }
}

export function createPostInput(
  overrides: Partial<RouteInput<'createPost'>> = {},
): RouteInput<'createPost'> {
  return {
    requestId: randomUUID(),
    questId: DEFAULT_QUEST_ID,
    rankMin: 1,
    rankMax: 999,
    weaponWanted: null,
    note: '',
    ...overrides,
  }
}

/** The first hunter posts, and the others join in order. */
export async function createParty(
  [leader, ...others]: readonly [Caller, ...Caller[]],
  postOverrides?: Partial<RouteInput<'createPost'>>,
): Promise<Party> {
  let party = await leader.call('createPost', createPostInput(postOverrides))
  for (const hunter of others) party = await hunter.call('joinPost', { id: party.post?.id ?? '' })
  return party
}

/** Passes "Hunt complete?" in a party that is hunting. */
export async function completeHunt(
  [starter, ...others]: readonly [Caller, ...Caller[]],
  partyId: string,
): Promise<Party> {
  let party = await starter.call('startVote', { partyId, requestId: randomUUID(), question: null })
  for (const hunter of others) {
    if (party.vote?.result !== 'pending') break
    party = await hunter.call('castVote', { partyId, voteId: party.vote.id, isYes: true })
  }
  return party
}
