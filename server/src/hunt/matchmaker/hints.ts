import { REGIONS } from '../../../../core/contract/hunter'
import {
  estimateUsualWait,
  findPeers,
  findPostRefusal,
  getCompatibleRanks,
  listWidenings,
  type LfgPost,
  type SearchHints,
  type Ticket,
} from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { listPosts } from '../board'
import type { TicketKey } from '../stores'
import { createBatcher } from './batcher'
import { toActiveQueue, toSearchPeer, UNFILTERED } from './queue'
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

export function createHintReader(context: Context): (key: TicketKey) => Promise<SearchHints> {
  const { matchQueue, tickets } = context.stores
  // Every searching hunter polls, so concurrent requests share one read of the whole queue.
  const readQueue = createBatcher(async (arrivals: Ticket[]) => {
    const snapshot = await matchQueue.read({ ...UNFILTERED, regions: REGIONS, arrivals })
    return toActiveQueue(snapshot, context.clock.now())
  })

  return async (key) => {
    const ticket = await requireTicket(context, key)
    const ranks = getCompatibleRanks(ticket.hunterRank)
    const [queue, outcomes, posts] = await Promise.all([
      readQueue(ticket),
      tickets.listRecentOutcomes(ticket.region, ranks, WAIT_SAMPLE_SIZE),
      listFittingPosts(context, ticket),
    ])
    const [peers = []] = findPeers(queue, new Set([ticket.userId])).values()
    return {
      peers: peers.map(toSearchPeer),
      usualWaitMs: estimateUsualWait(outcomes),
      widenings: listWidenings(ticket, queue),
      posts,
    }
  }
}
