import { groupBy } from '../../common/collections'
import { findGroup } from './find-group'
import { canFillSeat, SMALL_PARTY_DELAY_MS, type Queue, type WaitingTicket } from './rules'
import { indexTickets } from './ticket-pool'

export interface MatchResult<Ticket> {
  /** Tickets that take an open seat, oldest first. */
  fills: { partyId: string; ticket: Ticket }[]
  /** New parties, each oldest ticket first. `questId` is null when all asked for any quest. */
  parties: { questId: string | null; tickets: Ticket[] }[]
}

/**
 * Serves the queue oldest ticket first. A ticket takes an open seat if one fits; otherwise it forms
 * a full party at once, or a smaller one after `SMALL_PARTY_DELAY_MS`.
 */
export function matchTickets<Ticket extends WaitingTicket>(
  { tickets, openParties, isBlocked }: Queue<Ticket>,
  now: number,
): MatchResult<Ticket> {
  const result: MatchResult<Ticket> = { fills: [], parties: [] }
  const partiesByQuestId = groupBy(
    openParties.map((party) => ({ ...party, members: [...party.members] })),
    (party) => [party.questId, null],
  )

  for (const entry of indexTickets(tickets)) {
    if (entry.isSeated) continue
    const { ticket } = entry

    const openParty = partiesByQuestId
      .get(ticket.questId)
      ?.find((party) => canFillSeat(ticket, party, isBlocked))
    if (openParty) {
      entry.isSeated = true
      openParty.members.push(ticket)
      result.fills.push({ partyId: openParty.id, ticket })
      continue
    }

    const { questId, entries, isFull } = findGroup(entry, isBlocked)
    const hasWaited = now - ticket.createdAt >= SMALL_PARTY_DELAY_MS
    if (entries.length > 1 && (isFull || hasWaited)) {
      for (const member of entries) member.isSeated = true
      result.parties.push({ questId, tickets: entries.map((member) => member.ticket) })
    }
  }
  return result
}

/** For each of `userIds` in the queue, the tickets that its party would hold if it formed now. */
export function findPeers<Ticket extends WaitingTicket>(
  { tickets, isBlocked }: Queue<Ticket>,
  userIds: ReadonlySet<string>,
): Map<Ticket, Ticket[]> {
  return new Map(
    indexTickets(tickets)
      .filter(({ ticket }) => userIds.has(ticket.userId))
      .map((entry) => [
        entry.ticket,
        findGroup(entry, isBlocked)
          .entries.filter((member) => member !== entry)
          .map((member) => member.ticket),
      ]),
  )
}
