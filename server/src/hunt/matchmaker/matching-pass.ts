import type { ErrorCode } from '../../../../core/contract'
import { MAX_HUNTER_RANK } from '../../../../core/contract/hunter'
import type { Region } from '../../../../core/contract/hunter'
import { findPeers, getMatchableRanks, matchTickets } from '../../../../core/hunts'
import type { Queue, Ticket } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { saveParties } from '../save-party'
import type { QueueFilter } from '../stores'
import { admitArrivals, formatTicketKey } from './admission'
import { hasTimedOut, toActiveQueue, toSearchPeer } from './queue'
import { planSeating } from './seating'
import { endTicket, saveTickets } from './tickets'

export interface PassRequest {
  region: Region
  /** New tickets, not yet stored. */
  arrivals: readonly Ticket[]
  /** Reads the whole queue, rather than the part that the arrivals could match. */
  isFullPass: boolean
}

function getQueueFilter({ region, arrivals, isFullPass }: PassRequest): QueueFilter {
  const regions = [region]
  if (isFullPass) return { regions, arrivals, questIds: null, rankMin: 1, rankMax: MAX_HUNTER_RANK }

  const rankRanges = arrivals.map(({ hunterRank, questId }) =>
    getMatchableRanks(hunterRank, questId),
  )
  const questIds = arrivals.map(({ questId }) => questId)
  return {
    regions,
    arrivals,
    questIds: questIds.every((questId) => questId !== null) ? questIds : null,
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
 * Admits the arrivals and matches the region's queue in one transaction, so a process that dies
 * halfway leaves every ticket as it was. Locks are taken in the order hunters, region, parties.
 * Resolves with each arrival's resulting ticket, or the reason for its refusal.
 */
export function runMatchingPass(
  context: Context,
  request: PassRequest,
): Promise<Map<Ticket, Ticket | ErrorCode>> {
  const { region, arrivals } = request
  return context.transaction(async (tx) => {
    const arrivalUserIds = arrivals.map(({ userId }) => userId)
    const hunters = arrivals.length > 0 ? await tx.stores.hunters.lock(arrivalUserIds) : []
    await tx.stores.matchQueue.lockRegion(region)
    const snapshot = await tx.stores.matchQueue.read(getQueueFilter(request))
    const now = tx.clock.now()

    const { admitted, superseded, answers } = admitArrivals(
      arrivals,
      new Set(hunters.map(({ id }) => id)),
      snapshot,
    )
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
