import type { ErrorCode } from '../../../../core/contract'
import type { Region } from '../../../../core/contract/hunter'
import {
  findPeers,
  getMatchableRanks,
  getNetwork,
  matchTickets,
  type Queue,
  type Ticket,
} from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { saveParties } from '../party/save-party'
import type { QueueFilter } from '../stores'
import { admitArrivals, formatTicketKey } from './admission'
import { hasTimedOut, toActiveQueue, toSearchPeer, UNFILTERED } from './queue'
import { planSeating } from './seating'
import { endTicket, saveTickets } from './tickets'

interface PassRequest {
  /** New tickets, not yet stored. */
  arrivals: readonly Ticket[]
  /** Regions to match in full. Without any, the pass reads only what the arrivals could match. */
  sweptRegions: readonly Region[]
}

function getQueueFilter({ arrivals, sweptRegions }: PassRequest): QueueFilter {
  const regions = [...new Set([...sweptRegions, ...arrivals.map(({ region }) => region)])]
  if (sweptRegions.length > 0) return { ...UNFILTERED, regions, arrivals }

  const rankRanges = arrivals.map(({ hunterRank, questId }) =>
    getMatchableRanks(hunterRank, questId),
  )
  const questIds = arrivals.map(({ questId }) => questId)
  return {
    regions,
    arrivals,
    questIds: questIds.every((questId) => questId !== null) ? questIds : null,
    networks: [...new Set(arrivals.map(getNetwork))],
    rankMin: Math.min(...rankRanges.map(({ rankMin }) => rankMin)),
    rankMax: Math.max(...rankRanges.map(({ rankMax }) => rankMax)),
  }
}

/** Tells each arrival that is still waiting, and those it waits with, about one another. */
function publishPeers(tx: Context, queue: Queue<Ticket>, arrivals: readonly Ticket[]): void {
  const groupsByTicket = new Map<Ticket, Ticket[]>()
  for (const [arrival, peers] of findPeers(queue, new Set(arrivals.map(({ userId }) => userId)))) {
    const group = [...peers, arrival]
    if (peers.length > 0) for (const ticket of group) groupsByTicket.set(ticket, group)
  }
  for (const [ticket, group] of groupsByTicket) {
    const peers = group.filter((peer) => peer !== ticket).map(toSearchPeer)
    tx.events.sendToHunters([ticket.userId], 'match.peers', { ticketId: ticket.id, peers })
  }
}

/**
 * Admits the arrivals and matches their regions in one transaction, so a process that dies
 * halfway leaves every ticket as it was. Locks are taken in the order hunters, regions, parties.
 * Resolves with each arrival's resulting ticket, or the reason for its refusal.
 */
export function runMatchingPass(
  context: Context,
  request: PassRequest,
): Promise<Map<Ticket, Ticket | ErrorCode>> {
  const { arrivals } = request
  const filter = getQueueFilter(request)
  return context.transaction(async (tx) => {
    const arrivalUserIds = arrivals.map(({ userId }) => userId)
    const hunters = arrivals.length > 0 ? await tx.stores.hunters.lock(arrivalUserIds) : []
    await tx.stores.matchQueue.lockRegions(filter.regions)
    const snapshot = await tx.stores.matchQueue.read(filter)
    const now = tx.clock.now()

    const { admitted, superseded, answers } = admitArrivals(arrivals, hunters, snapshot)
    const storedQueue = toActiveQueue(snapshot, now)
    const queue = { ...storedQueue, tickets: [...storedQueue.tickets, ...admitted] }
    const { partyChanges, matchedTickets } = await planSeating(
      tx,
      matchTickets(queue, now),
      queue.isBlocked,
    )
    const timedOutTickets = snapshot.tickets
      .filter(({ ticket }) => hasTimedOut(ticket, now))
      .map(({ ticket }) => endTicket(ticket, 'timedOut', now))

    // A later entry replaces an earlier one, so an arrival that matched at once is written once.
    const changedTickets = new Map(
      [...admitted, ...matchedTickets, ...timedOutTickets].map((ticket) => [
        formatTicketKey(ticket),
        ticket,
      ]),
    )
    await saveParties(tx, partyChanges)
    await saveTickets(tx, [...changedTickets.values()])
    await tx.stores.tickets.putMany(superseded)

    const matchedIds = new Set(matchedTickets.map(({ userId }) => userId))
    const waitingTickets = queue.tickets.filter(({ userId }) => !matchedIds.has(userId))
    publishPeers(tx, { ...queue, tickets: waitingTickets }, admitted)

    for (const [arrival, answer] of answers) {
      if (typeof answer === 'string') continue
      answers.set(arrival, changedTickets.get(formatTicketKey(answer)) ?? answer)
    }
    return answers
  })
}
