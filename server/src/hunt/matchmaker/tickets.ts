import { ApiError } from '../../../../core/contract/errors'
import type { Ticket, TicketState, WidenedCriteria } from '../../../../core/hunts'
import { lockHunter } from '../../accounts/hunters'
import type { Context } from '../../kernel/context'
import { assertQuestFits } from '../guards'
import type { TicketKey } from '../stores'

export function endTicket(
  ticket: Ticket,
  state: Exclude<TicketState, 'searching'>,
  now: number,
  partyId: string | null = null,
): Ticket {
  return { ...ticket, state, partyId, endedAt: now, version: ticket.version + 1 }
}

export async function saveTickets(tx: Context, tickets: readonly Ticket[]): Promise<void> {
  await tx.stores.tickets.putMany(tickets)
  for (const ticket of tickets) tx.events.sendToHunters([ticket.userId], 'match.state', ticket)
}

export async function requireTicket({ stores }: Context, key: TicketKey): Promise<Ticket> {
  const ticket = await stores.tickets.find(key)
  if (!ticket) throw new ApiError('not_found')
  return ticket
}

/**
 * Applies `update` unless the ticket has ended, and returns its resulting state. The caller holds
 * the hunter's lock, without which a ticket cannot change region.
 */
async function updateRunningTicket(
  tx: Context,
  unlockedTicket: Ticket,
  update: (ticket: Ticket) => Ticket,
): Promise<Ticket> {
  if (unlockedTicket.state !== 'searching') return unlockedTicket
  await tx.stores.matchQueue.lockRegions([unlockedTicket.region])
  const ticket = await requireTicket(tx, unlockedTicket)
  if (ticket.state !== 'searching') return ticket
  const updatedTicket = update(ticket)
  await saveTickets(tx, [updatedTicket])
  return updatedTicket
}

function cancelTicket(tx: Context, ticket: Ticket): Promise<Ticket> {
  return updateRunningTicket(tx, ticket, (running) =>
    endTicket(running, 'canceled', tx.clock.now()),
  )
}

/** The caller holds the hunter's lock. Afterward, no matching pass can seat the hunter. */
export async function cancelRunningSearch(tx: Context, userId: string): Promise<void> {
  const ticket = await tx.stores.tickets.findLatest(userId)
  if (ticket) await cancelTicket(tx, ticket)
}

export function cancelSearch(context: Context, key: TicketKey): Promise<Ticket> {
  return context.transaction(async (tx) => {
    await lockHunter(tx, key.userId)
    return cancelTicket(tx, await requireTicket(tx, key))
  })
}

export function updateSearchCriteria(
  context: Context,
  key: TicketKey,
  criteria: WidenedCriteria,
): Promise<Ticket> {
  return context.transaction(async (tx) => {
    await lockHunter(tx, key.userId)
    return updateRunningTicket(tx, await requireTicket(tx, key), (ticket) => {
      if (criteria.questId !== null) assertQuestFits(criteria.questId, [ticket])
      return { ...ticket, ...criteria, version: ticket.version + 1 }
    })
  })
}
