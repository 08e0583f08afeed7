import { useQuery } from '@tanstack/react-query'

import type { RoomIdentity } from '../../../core/contract/chat'
import { roomListQuery } from './room-list-query'
import { getTimelineQuery } from './timeline-query'

/** Until the room has loaded, falls back on its entry in the cached room list. */
export function useRoomIdentity(roomId: string): RoomIdentity | null {
  const { data: details } = useQuery({ ...getTimelineQuery(roomId), select: ({ room }) => room })
  const { data: summary } = useQuery({
    ...roomListQuery,
    enabled: false,
    select: ({ rooms }) => (details ? undefined : rooms.find(({ id }) => id === roomId)),
  })
  return details ?? summary ?? null
}
