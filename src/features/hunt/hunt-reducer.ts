import type { HuntState } from '../../../core/contract/hunt'
import type { Party, PartyDeparture, Ticket } from '../../../core/hunts'

export interface HuntModel extends HuntState {
  /** The highest version seen of each party, kept after leaving so that a late update is ignored. */
  partyVersions: Readonly<Record<string, number>>
}

export type HuntEvent =
  | { type: 'loaded'; state: HuntState }
  | { type: 'ticketChanged'; ticket: Ticket }
  | { type: 'partyChanged'; party: Party }
  | { type: 'partyLeft'; departure: PartyDeparture }

export type HuntPhase =
  | { name: 'idle' | 'canceled' }
  | { name: 'searching' | 'timedOut'; ticket: Ticket }
  | { name: 'matched' | 'inParty'; party: Party }

export const EMPTY_HUNT_MODEL: HuntModel = { ticket: null, party: null, partyVersions: {} }

function isNewerTicket(ticket: Ticket, current: Ticket | null): boolean {
  if (!current) return true
  if (ticket.id === current.id) return ticket.version > current.version
  return ticket.createdAt >= current.createdAt
}

function isNewerPartyVersion(model: HuntModel, partyId: string, version: number): boolean {
  return version > (model.partyVersions[partyId] ?? 0)
}

/** Replies and events may arrive in any order. A stale one returns `model` itself. */
export function reduceHunt(model: HuntModel, event: HuntEvent): HuntModel {
  switch (event.type) {
    case 'loaded': {
      const { ticket, party } = event.state
      const loadedVersion = party && { [party.id]: party.version }
      return { ticket, party, partyVersions: { ...model.partyVersions, ...loadedVersion } }
    }
    case 'ticketChanged':
      return isNewerTicket(event.ticket, model.ticket) ? { ...model, ticket: event.ticket } : model
    case 'partyChanged': {
      const { party } = event
      if (!isNewerPartyVersion(model, party.id, party.version)) return model
      return {
        ...model,
        party,
        partyVersions: { ...model.partyVersions, [party.id]: party.version },
      }
    }
    case 'partyLeft': {
      const { partyId, version } = event.departure
      if (!isNewerPartyVersion(model, partyId, version)) return model
      const party = model.party?.id === partyId ? null : model.party
      return { ...model, party, partyVersions: { ...model.partyVersions, [partyId]: version } }
    }
  }
}

/** An ended search keeps its own phase until the hunter has acknowledged its ticket. */
export function getHuntPhase(
  { ticket, party }: HuntState,
  acknowledgedTicketId: string | null,
): HuntPhase {
  const unseenTicket = ticket?.id === acknowledgedTicketId ? null : ticket
  if (party) return { name: unseenTicket?.partyId === party.id ? 'matched' : 'inParty', party }
  if (ticket?.state === 'searching') return { name: 'searching', ticket }
  if (unseenTicket?.state === 'timedOut') return { name: 'timedOut', ticket: unseenTicket }
  return { name: unseenTicket?.state === 'canceled' ? 'canceled' : 'idle' }
}
