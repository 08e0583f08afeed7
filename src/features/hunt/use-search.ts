import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import type { Region } from '../../../core/contract/hunter'
import type { SearchHints, Ticket, WidenedCriteria } from '../../../core/hunts'
import { applyAccount, useSessionStore } from '../account/session-store'
import { useRequireHunterProfile } from '../card/profile-prompt'
import {
  callApi,
  setApiQueryData,
  showErrorToast,
  useApiQuery,
  useIsOffline,
  useServerEvent,
} from '../connection'
import { showToast } from '../feedback/toasts'
import { applyTicketReply, useHuntStore } from './hunt-store'
import { updateHuntPreferences } from './preferences'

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
export function useStartSearch(): UseMutationResult<void, Error, SearchChoices> {
  const requireProfile = useRequireHunterProfile()
  return useMutation({
    async mutationFn({ questId, region }) {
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
    },
    onError: showErrorToast,
  })
}

export function useCancelSearch(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: cancelRunningSearch, onError: showErrorToast })
}

export function useWidenSearch(ticket: Ticket): UseMutationResult<void, Error, WidenedCriteria> {
  return useMutation({
    async mutationFn(criteria) {
      if (criteria.crossplay !== ticket.crossplay) {
        applyAccount(await callApi('updateProfile', { crossplay: criteria.crossplay }))
        showToast({ tone: 'info', message: 'Turn crossplay on in the game’s options too.' })
      }
      await applyTicketReply(await callApi('widenSearch', { ticketId: ticket.id, ...criteria }))
    },
    onError: showErrorToast,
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
