import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { callApi, queryClient, sendClientEvent } from '../connection'
import { applyOlderPage, applySnapshot, EMPTY_TIMELINE, type Timeline } from './timeline'

const TIMELINE_KEY = 'chatTimeline'

const viewCountsByRoomId = new Map<string, number>()

export function getTimeline(roomId: string): Timeline {
  return queryClient.getQueryData<Timeline>([TIMELINE_KEY, roomId]) ?? EMPTY_TIMELINE
}

/** Does nothing for a room that has not been opened lately. */
export function updateTimeline(roomId: string, update: (timeline: Timeline) => Timeline): void {
  const queryKey = [TIMELINE_KEY, roomId]
  if (queryClient.getQueryState(queryKey))
    queryClient.setQueryData(queryKey, update(getTimeline(roomId)))
}

/** Every reconnection refetches this query, which joins the room again and catches up. */
export function getTimelineQuery(roomId: string): UseQueryOptions<Timeline> {
  return queryOptions<Timeline>({
    queryKey: [TIMELINE_KEY, roomId],
    structuralSharing: false,
    async queryFn() {
      const snapshot = await sendClientEvent('join', {
        roomId,
        afterSequence: getTimeline(roomId).cursor,
      })
      return applySnapshot(getTimeline(roomId), snapshot)
    },
  })
}

/** Joins the room again if it is open, which also reads its details. */
export function refreshTimeline(roomId: string): void {
  void queryClient.invalidateQueries({ queryKey: [TIMELINE_KEY, roomId] })
}

/** Replaces every timeline with a first page, keeping the open ones on screen meanwhile. */
export function reloadTimelines(): void {
  const queryKey = [TIMELINE_KEY]
  queryClient.removeQueries({ queryKey, type: 'inactive' })
  queryClient.setQueriesData<Timeline>(
    { queryKey },
    (timeline) => timeline && { ...timeline, cursor: undefined },
  )
  void queryClient.invalidateQueries({ queryKey })
}

export async function loadOlderMessages(roomId: string): Promise<void> {
  const beforeSequence = getTimeline(roomId).messages[0]?.sequence
  if (beforeSequence === undefined) return
  const page = await callApi('listMessages', { roomId, beforeSequence })
  updateTimeline(roomId, (timeline) => applyOlderPage(timeline, beforeSequence, page))
}

export function isRoomOpen(roomId: string): boolean {
  return Boolean(viewCountsByRoomId.get(roomId))
}

/** Returns the release function. The same room can be on two screens of the stack. */
function retainRoom(roomId: string): () => void {
  viewCountsByRoomId.set(roomId, (viewCountsByRoomId.get(roomId) ?? 0) + 1)
  return () => {
    const viewCount = (viewCountsByRoomId.get(roomId) ?? 1) - 1
    viewCountsByRoomId.set(roomId, viewCount)
    // A socket that is down has already left every room.
    if (viewCount === 0) sendClientEvent('leave', { roomId }).catch(() => {})
  }
}

export function useTimeline(roomId: string): UseQueryResult<Timeline> {
  useEffect(() => retainRoom(roomId), [roomId])
  return useQuery(getTimelineQuery(roomId))
}
