import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { RouteInput, RouteOutput } from '../../../core/contract'
import type {
  Guild,
  InviteKind,
  ReceivedInvite,
  SocialQueryName,
} from '../../../core/contract/social'
import { canInviteToGuild } from '../../../core/social/guild-roles'
import { useIsSignedIn, useUserId } from '../account/session-store'
import {
  invalidateApiQueries,
  onServerEvent,
  queryClient,
  useApiQuery,
  useConnectionStore,
} from '../connection'
import { getOwnRole } from './guild-view'
import { listReceivedInvites } from './relations'

/** Events keep these queries current, except for presence and other hunters' profiles. */
const REFRESH_INTERVAL_MS = 20_000

/** A guest's query stays empty. Pass `isPolling` while presence is on screen. */
export function useSocialQuery<Name extends SocialQueryName>(
  name: Name,
  { isPolling = false } = {},
): UseQueryResult<RouteOutput<Name>> {
  const enabled = useIsSignedIn()
  // The first poll is a whole interval away, and the cached presence may be much older than that.
  useEffect(() => {
    if (isPolling)
      void queryClient.refetchQueries({ queryKey: [name], stale: true }, { cancelRefetch: false })
  }, [isPolling, name])
  return useApiQuery(name, {} as RouteInput<Name>, {
    enabled,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: isPolling && REFRESH_INTERVAL_MS,
  })
}

/** False while `queries` cannot be refreshed, when their cached `isOnline` values may be wrong. */
export function useIsPresenceKnown(...queries: UseQueryResult[]): boolean {
  const isConnected = useConnectionStore((state) => state.status === 'online')
  return isConnected && !queries.some((query) => query.isError)
}

export function subscribeToSocialChanges(): void {
  onServerEvent('social.refresh', (names) => invalidateApiQueries(...names))
}

export function useReceivedInvites<Kind extends InviteKind>(kind: Kind): ReceivedInvite<Kind>[] {
  return listReceivedInvites(useSocialQuery('listInvites').data, kind)
}

/** The hunter's guild, if their role lets them invite to it. */
export function useRecruitingGuild(): Guild | null {
  const userId = useUserId()
  const guild = useSocialQuery('getOwnGuild').data?.guild
  return guild && userId && canInviteToGuild(getOwnRole(guild, userId)) ? guild : null
}
