import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query'
import { useEffect, useMemo, useRef } from 'react'

import type { PostPage } from '../../../../core/contract/hunt'
import type { LfgPost, Party, PostCursor, PostFilter } from '../../../../core/hunts'
import { useRequireHunterProfile } from '../../card/profile-prompt'
import {
  callApi,
  invalidateApiQueries,
  onConnected,
  queryClient,
  sendClientEvent,
  useAction,
  useServerEvent,
  type Action,
} from '../../connection'
import { applyParty } from '../hunt-store'
import { listVisiblePosts, mergePost } from './board'

export interface Board {
  /** Null until the first page has loaded. */
  posts: LfgPost[] | null
  error: Error | null
  isLoadingMore: boolean
  loadMore: () => void
  reload: () => void
}

function applyPostUpdate(post: LfgPost, filter: PostFilter): void {
  queryClient.setQueryData<InfiniteData<PostPage>>(
    ['listPosts', filter],
    (data) => data && { ...data, pages: mergePost(data.pages, post, filter) },
  )
}

/** A failure needs no handling: it means that the socket is down, and the next one starts afresh. */
function setWatching(isWatching: boolean): Promise<void> {
  return sendClientEvent('lfg.watch', { isWatching }).catch(() => {})
}

/** Subscribes before it reads, so no change can fall between the two. */
async function watchBoard(): Promise<void> {
  await setWatching(true)
  invalidateApiQueries('listPosts')
}

/** The posts that match `filter`, kept live while `isVisible`. */
export function useBoard(filter: PostFilter, isVisible: boolean): Board {
  const query = useInfiniteQuery({
    queryKey: ['listPosts', filter],
    queryFn: ({ pageParam }) =>
      callApi('listPosts', {
        ...filter,
        afterId: pageParam?.id,
        afterCreatedAt: pageParam?.createdAt,
      }),
    initialPageParam: undefined as PostCursor | undefined,
    getNextPageParam: ({ posts, hasMore }) => (hasMore ? posts.at(-1) : undefined),
  })
  const { data, isFetching } = query

  useEffect(() => {
    if (!isVisible) return
    const unsubscribe = onConnected(() => void watchBoard())
    return () => {
      unsubscribe()
      void setWatching(false)
    }
  }, [isVisible])

  // A fetch replaces the pages with what may be older data, so updates during it are applied again.
  const updatesDuringFetch = useRef<LfgPost[]>([])
  useServerEvent('lfg.update', (post) => {
    applyPostUpdate(post, filter)
    if (queryClient.isFetching({ queryKey: ['listPosts'] }) > 0)
      updatesDuringFetch.current.push(post)
  })
  useEffect(() => {
    if (isFetching) return
    for (const post of updatesDuringFetch.current.splice(0)) applyPostUpdate(post, filter)
  }, [isFetching, filter])

  return {
    posts: useMemo(() => (data ? listVisiblePosts(data.pages, filter) : null), [data, filter]),
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !isFetching) void query.fetchNextPage()
    },
    reload: () => void query.refetch(),
  }
}

/** The mutation's variable is the post's id. */
export function useJoinPost(onJoined: (party: Party) => void): Action<string> {
  const requireProfile = useRequireHunterProfile()
  return useAction(async (id) => {
    if (!(await requireProfile())) return
    const party = await callApi('joinPost', { id })
    applyParty(party)
    onJoined(party)
  })
}
