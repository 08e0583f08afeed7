import { listQuests } from '../../../../core/catalog'
import { createTicketInput } from '../../../../test/server/parties'

export const OTHER_QUEST_ID = 'quest-100'
export const TWO_PLAYER_QUEST_ID = listQuests().find((quest) => quest.maxPlayers === 2).id
export const SOLO_QUEST_ID = listQuests().find((quest) => quest.maxPlayers === 1).id
export const RANK_100_QUEST_ID = listQuests().find((quest) => quest.minHunterRank === 100).id

/** A connected hunter who has just started a search. */
export async function createSearcher(backend, criteria = {}, server = backend.servers[0]) {
  const hunter = (await backend.createHunter()).via(server)
  const socket = await hunter.connect()
  const input = createTicketInput(criteria)
  return { ...hunter, socket, input, ticket: await hunter.call('startSearch', input) }
}

/** Searchers who arrive one millisecond apart. */
export async function createSearchers(backend, count, criteria, server) {
  const searchers = []
  while (searchers.length < count) {
    if (searchers.length > 0) await backend.advanceTime(1)
    searchers.push(await createSearcher(backend, criteria, server))
  }
  return searchers
}

export async function getTicket(hunter) {
  return (await hunter.call('getHuntState')).ticket
}

export async function getParty(hunter) {
  return (await hunter.call('getHuntState')).party
}

export function addBlock(backend, blocker, blocked) {
  return backend.stores.blocks.insert({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: 0,
  })
}
