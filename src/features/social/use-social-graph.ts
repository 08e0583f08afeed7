import { useMemo } from 'react'

import { useUserId } from '../account/session-store'
import { reloadApiQueries } from '../connection'
import { useSocialQuery } from './queries'
import type { SocialGraph } from './relations'

interface SocialGraphQuery {
  /** Undefined until every part has loaded. */
  data: SocialGraph | undefined
  error: Error | null
  refetch: () => Promise<unknown>
}

const NO_HUNTERS: SocialGraph['blockedHunters'] = []

function reloadGraph(): Promise<void> {
  return reloadApiQueries('listFriends', 'listInvites', 'listBlockedHunters')
}

export function useSocialGraph({ isPolling = false } = {}): SocialGraphQuery {
  const userId = useUserId()
  const { data: friends, error: friendsError } = useSocialQuery('listFriends', { isPolling })
  const { data: invites, error: invitesError } = useSocialQuery('listInvites')
  const blocksQuery = useSocialQuery('listBlockedHunters')
  // The block list loads last, and its failure must not hide cached friends. The server enforces it.
  const blockedHunters = blocksQuery.data ?? (blocksQuery.isError ? NO_HUNTERS : undefined)
  const data = useMemo(
    () =>
      userId && friends && invites && blockedHunters
        ? { userId, friends, invites, blockedHunters }
        : undefined,
    [userId, friends, invites, blockedHunters],
  )
  return { data, error: friendsError ?? invitesError, refetch: reloadGraph }
}
