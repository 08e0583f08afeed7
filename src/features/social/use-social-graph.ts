import { useMemo } from 'react'

import { useSessionStore } from '../account/session-store'
import { reloadSocialQueries, useSocialQuery } from './queries'
import type { SocialGraph } from './relations'

interface SocialGraphQuery {
  /** Undefined until every part has loaded. */
  data: SocialGraph | undefined
  error: Error | null
  refetch: () => Promise<unknown>
}

function reloadGraph(): Promise<void> {
  return reloadSocialQueries('listFriends', 'listInvites', 'listBlockedHunters')
}

export function useSocialGraph({ isPolling = false } = {}): SocialGraphQuery {
  const userId = useSessionStore((state) => state.account?.id)
  const { data: friends, error: friendsError } = useSocialQuery('listFriends', { isPolling })
  const { data: invites, error: invitesError } = useSocialQuery('listInvites')
  const { data: blockedHunters, error: blocksError } = useSocialQuery('listBlockedHunters')
  const data = useMemo(
    () =>
      userId && friends && invites && blockedHunters
        ? { userId, friends, invites, blockedHunters }
        : undefined,
    [userId, friends, invites, blockedHunters],
  )
  return { data, error: friendsError ?? invitesError ?? blocksError, refetch: reloadGraph }
}
