import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'

import {
  MAX_LISTED_CONVERSATIONS,
  type RoomList,
  type RoomSummary,
} from '../../../core/contract/chat'
import { useIsSignedIn } from '../account/session-store'
import { callApi, invalidateApiQueries, queryClient } from '../connection'

const QUERY_KEY = ['listRooms']
const FIRST_CONVERSATION_LIMIT = 100

let conversationLimit = FIRST_CONVERSATION_LIMIT

export const roomListQuery: UseQueryOptions<RoomList> = {
  queryKey: QUERY_KEY,
  queryFn: () => callApi('listRooms', { conversationLimit }),
}

export function useRoomList(refetchInterval: number | false = false): UseQueryResult<RoomList> {
  const enabled = useIsSignedIn()
  return useQuery({ ...roomListQuery, enabled, refetchInterval })
}

export function reloadRoomList(): void {
  invalidateApiQueries('listRooms')
}

export function loadMoreConversations(): void {
  const hasMore = queryClient.getQueryData<RoomList>(QUERY_KEY)?.hasMoreConversations
  if (!hasMore || conversationLimit === MAX_LISTED_CONVERSATIONS) return
  conversationLimit = Math.min(conversationLimit * 2, MAX_LISTED_CONVERSATIONS)
  reloadRoomList()
}

export function resetConversationLimit(): void {
  conversationLimit = FIRST_CONVERSATION_LIMIT
}

/** Reloads the list when the room is not in it or `update` returns null. */
export function updateRoomSummary(
  roomId: string,
  update: (room: RoomSummary) => RoomSummary | null,
): void {
  const list = queryClient.getQueryData<RoomList>(QUERY_KEY)
  const room = list?.rooms.find(({ id }) => id === roomId)
  const updatedRoom = room && update(room)
  if (list && updatedRoom) {
    const rooms = list.rooms.map((listed) => (listed === room ? updatedRoom : listed))
    queryClient.setQueryData(QUERY_KEY, { ...list, rooms })
  }
  if (!updatedRoom || queryClient.isFetching({ queryKey: QUERY_KEY }) > 0) reloadRoomList()
}
