import { useMemo } from 'react'

import { useUserId } from '../account/session-store'
import { reloadApiQueries } from '../connection'
import { useIsPresenceKnown, useSocialQuery } from './queries'
import type { SocialGraph } from './relations'

interface SocialGraphQuery {
  /** Undefined until every part has loaded. */
  data: SocialGraph | undefined
  isPresenceKnown: boolean
  error: Error | null
  refetch: () => Promise<unknown>
}

const NO_HUNTERS: SocialGraph['blockedHunters'] = []

function reloadGraph(): Promise<void> {
  return reloadApiQueries('listFriends', 'listInvites', 'listBlockedHunters')
}

export function useSocialGraph({ isPolling = false } = {}): SocialGraphQuery {
  const userId = useUserId()
  const friendsQuery = useSocialQuery('listFriends', { isPolling })
  const isPresenceKnown = useIsPresenceKnown(friendsQuery)
  const { data: friends, error: friendsError } = friendsQuery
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
  return { data, isPresenceKnown, error: friendsError ?? invitesError, refetch: reloadGraph }
}
