import type { PartyDeparture } from '../../../core/hunts'
import { useSessionStore } from '../account/session-store'
import { onConnected, onServerEvent, useConnectionStore } from '../connection'
import { showToast } from '../feedback/toasts'
import { EMPTY_HUNT_MODEL } from './hunt-reducer'
import { applyParty, dispatchHuntEvent, reloadHuntState, useHuntStore } from './hunt-store'
import { loadHuntPreferences, updateHuntPreferences, useHuntPreferencesStore } from './preferences'

const RELOAD_RETRY_MS = 5_000

const DEPARTURE_MESSAGES: Record<PartyDeparture['reason'], string | null> = {
  left: null,
  kicked: 'The leader removed you from the party.',
  abandoned: 'Your party was cleared after hours without activity.',
}

function handleDeparture(departure: PartyDeparture): void {
  dispatchHuntEvent({ type: 'partyLeft', departure })
  const message = DEPARTURE_MESSAGES[departure.reason]
  if (message) showToast({ tone: 'info', message })
}

/** Retries while this connection lasts. The next connection starts its own load. */
function restoreHuntState(epoch = useConnectionStore.getState().epoch): void {
  const connection = useConnectionStore.getState()
  if (connection.status !== 'online' || connection.epoch !== epoch) return
  reloadHuntState().catch(() => setTimeout(() => restoreHuntState(epoch), RELOAD_RETRY_MS))
}

export async function startHuntSync(): Promise<void> {
  useSessionStore.subscribe(({ account }, previous) => {
    if (!previous.account || account?.id === previous.account.id) return
    useHuntStore.setState(EMPTY_HUNT_MODEL)
    updateHuntPreferences(useHuntPreferencesStore.getInitialState())
  })
  onServerEvent('match.state', (ticket) => dispatchHuntEvent({ type: 'ticketChanged', ticket }))
  onServerEvent('party.update', applyParty)
  onServerEvent('vote.update', applyParty)
  onServerEvent('party.left', handleDeparture)
  onConnected(() => restoreHuntState())
  await loadHuntPreferences()
}
