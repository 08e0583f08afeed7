import type { ErrorCode } from '../../../../core/contract'
import type { Account } from '../../../../core/contract/hunter'
import type { Ticket } from '../../../../core/hunts'
import type { QueueSnapshot, TicketKey } from '../stores'
import { endTicket } from './tickets'

interface Admission {
  /** Arrivals that enter the queue. */
  admitted: Ticket[]
  /** Arrivals of hunters who were already searching, ended so that a replay cannot start them. */
  superseded: Ticket[]
  /** For each arrival, the ticket that stands for it or the reason for its refusal. */
  answers: Map<Ticket, Ticket | ErrorCode>
}

export function formatTicketKey({ userId, id }: TicketKey): string {
  return `${userId}:${id}`
}

/** Gives each hunter at most one running ticket, however often and from wherever they ask. */
export function admitArrivals(
  arrivals: readonly Ticket[],
  lockedHunters: readonly Account[],
  { arrivalTickets, seatedArrivalIds }: QueueSnapshot,
): Admission {
  const admitted: Ticket[] = []
  const superseded: Ticket[] = []
  const huntersById = new Map(lockedHunters.map((hunter) => [hunter.id, hunter]))
  const seatedIds = new Set(seatedArrivalIds)
  const ticketsByKey = new Map<string, Ticket>()
  const runningByUserId = new Map<string, Ticket>()

  function registerTicket(ticket: Ticket): Ticket {
    ticketsByKey.set(formatTicketKey(ticket), ticket)
    if (ticket.state === 'searching') runningByUserId.set(ticket.userId, ticket)
    return ticket
  }

  function answerArrival(arrival: Ticket): Ticket | ErrorCode {
    const hunter = huntersById.get(arrival.userId)
    if (!hunter) return 'unauthorized'
    if (hunter.bannedAt !== null) return 'banned'
    const stored = ticketsByKey.get(formatTicketKey(arrival))
    const running = runningByUserId.get(arrival.userId)
    if (running && !stored) {
      superseded.push(registerTicket(endTicket(arrival, 'canceled', arrival.createdAt)))
    }
    const existing = running ?? stored
    if (existing) return existing
    if (seatedIds.has(arrival.userId)) return 'already_in_party'
    admitted.push(registerTicket(arrival))
    return arrival
  }

  for (const ticket of arrivalTickets) registerTicket(ticket)
  const answers = new Map(arrivals.map((arrival) => [arrival, answerArrival(arrival)]))
  return { admitted, superseded, answers }
}
