import { create } from 'zustand'

import type { Party, Ticket } from '../../../core/hunts'
import { callApi } from '../connection'
import {
  EMPTY_HUNT_MODEL,
  getHuntPhase,
  reduceHunt,
  type HuntEvent,
  type HuntModel,
  type HuntPhase,
} from './hunt-reducer'
import { updateHuntPreferences, useHuntPreferencesStore } from './preferences'

export const useHuntStore = create<HuntModel>(() => EMPTY_HUNT_MODEL)

export function dispatchHuntEvent(event: HuntEvent): void {
  useHuntStore.setState((model) => reduceHunt(model, event))
}

export async function reloadHuntState(): Promise<void> {
  const modelAtRequest = useHuntStore.getState()
  const state = await callApi('getHuntState', {})
  // An event that arrived meanwhile may be newer than the reply, so the reply cannot be trusted.
  if (useHuntStore.getState() !== modelAtRequest) return reloadHuntState()
  dispatchHuntEvent({ type: 'loaded', state })
}

export function applyParty(party: Party): void {
  dispatchHuntEvent({ type: 'partyChanged', party })
}

/** Takes a ticket from a reply, which can overtake the event that carries its party. */
export async function applyTicketReply(ticket: Ticket): Promise<void> {
  const isPartyMissing =
    ticket.partyId !== null && useHuntStore.getState().party?.id !== ticket.partyId
  if (isPartyMissing) await reloadHuntState()
  else dispatchHuntEvent({ type: 'ticketChanged', ticket })
}

export function acknowledgeTicket(): void {
  const { ticket } = useHuntStore.getState()
  if (ticket && ticket.state !== 'searching')
    updateHuntPreferences({ acknowledgedTicketId: ticket.id })
}

export function useHuntPhase(): HuntPhase {
  const acknowledgedTicketId = useHuntPreferencesStore((state) => state.acknowledgedTicketId)
  return getHuntPhase(useHuntStore(), acknowledgedTicketId)
}
