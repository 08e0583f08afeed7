import { REGIONS } from '../../../../core/contract/hunter'
import {
  estimateUsualWait,
  findPeers,
  findPostRefusal,
  getCompatibleRanks,
  listWidenings,
} from '../../../../core/hunts'
import type { LfgPost, SearchHints, Ticket } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { listPosts } from '../board'
import type { TicketKey } from '../stores'
import { toActiveQueue, toSearchPeer } from './queue'
import { requireTicket } from './tickets'

const WAIT_SAMPLE_SIZE = 50
const MAX_SUGGESTED_POSTS = 3

async function listFittingPosts(context: Context, ticket: Ticket): Promise<LfgPost[]> {
  const { posts } = await listPosts(context, ticket.userId, {
    questId: ticket.questId ?? undefined,
    region: ticket.region,
    rankMin: ticket.hunterRank,
    rankMax: ticket.hunterRank,
  })
  return posts
    .filter((post) => post.huntStartedAt === null && findPostRefusal(ticket, post) === null)
    .slice(0, MAX_SUGGESTED_POSTS)
}

export async function getSearchHints(context: Context, key: TicketKey): Promise<SearchHints> {
  const { matchQueue, tickets } = context.stores
  const ticket = await requireTicket(context, key)
  const ranks = getCompatibleRanks(ticket.hunterRank)
  const [snapshot, outcomes, posts] = await Promise.all([
    matchQueue.read({ ...ranks, regions: REGIONS, questIds: null, arrivals: [ticket] }),
    tickets.listRecentOutcomes(ticket.region, ranks, WAIT_SAMPLE_SIZE),
    listFittingPosts(context, ticket),
  ])
  const queue = toActiveQueue(snapshot, context.clock.now())
  const [peers = []] = findPeers(queue, new Set([ticket.userId])).values()
  return {
    peers: peers.map(toSearchPeer),
    usualWaitMs: estimateUsualWait(outcomes),
    widenings: listWidenings(ticket, queue),
    posts,
  }
}
