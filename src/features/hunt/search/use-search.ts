import { randomUUID } from 'expo-crypto'

import type { Region } from '../../../../core/contract/hunter'
import type { SearchHints, Ticket, WidenedCriteria } from '../../../../core/hunts'
import { applyAccount, useSessionStore } from '../../account/session-store'
import { useRequireHunterProfile } from '../../card/profile-prompt'
import {
  callApi,
  queryClient,
  setApiQueryData,
  useAction,
  useApiQuery,
  useIsOffline,
  useServerEvent,
  type Action,
} from '../../connection'
import { showToast } from '../../feedback/toasts'
import { applyTicketReply, useHuntStore } from '../hunt-store'
import { updateHuntPreferences } from '../preferences'

const HINTS_REFRESH_MS = 5_000
const NO_HINTS: SearchHints = { peers: [], usualWaitMs: null, widenings: [], posts: [] }

export interface SearchChoices {
  questId: string | null
  region: Region
}

async function cancelRunningSearch(): Promise<void> {
  const { ticket } = useHuntStore.getState()
  if (ticket?.state !== 'searching') return
  await applyTicketReply(await callApi('cancelSearch', { ticketId: ticket.id }))
}

/** Replaces any running search, and remembers the choices for the next one. */
export function useStartSearch(): Action<SearchChoices> {
  const requireProfile = useRequireHunterProfile()
  return useAction(async ({ questId, region }) => {
    const profile = await requireProfile()
    if (!profile) return
    await cancelRunningSearch()
    // The search that was being replaced may have matched first.
    if (useHuntStore.getState().party) return

    const ticket = await callApi('startSearch', {
      ticketId: randomUUID(),
      questId,
      region,
      ...profile,
    })
    const isHomeRegion = region === useSessionStore.getState().account?.region
    updateHuntPreferences({ questId, region: isHomeRegion ? null : region })
    await applyTicketReply(ticket)
  })
}

export function useCancelSearch(): Action {
  return useAction(cancelRunningSearch)
}

export function useWidenSearch(ticket: Ticket): Action<WidenedCriteria> {
  return useAction(async (criteria) => {
    if (criteria.crossplay !== ticket.crossplay) {
      applyAccount(await callApi('updateProfile', { crossplay: criteria.crossplay }))
      showToast({ tone: 'info', message: 'Turn crossplay on in the game’s options too.' })
    }
    await applyTicketReply(await callApi('widenSearch', { ticketId: ticket.id, ...criteria }))
    await queryClient.resetQueries({ queryKey: ['getSearchHints'] })
  })
}

/** Hints are optional help, so a failed read shows none rather than an error. */
export function useSearchHints(ticketId: string, isVisible: boolean): SearchHints {
  const isOffline = useIsOffline()
  const { data } = useApiQuery(
    'getSearchHints',
    { ticketId },
    { enabled: isVisible && !isOffline, refetchInterval: HINTS_REFRESH_MS },
  )
  useServerEvent('match.peers', (event) =>
    setApiQueryData('getSearchHints', { ticketId: event.ticketId }, (hints = NO_HINTS) =>
      // The event describes the newcomer's group, which may be smaller than the hunter's best.
      event.peers.length >= hints.peers.length ? { ...hints, peers: event.peers } : hints,
    ),
  )
  return data && !isOffline ? data : NO_HINTS
}
