import type { ReactElement } from 'react'

import { CountBadge } from '../../components/atoms'
import { countUnreadMessages } from '../../features/chat/room-list'
import { useRoomList } from '../../features/chat/room-list-query'

export function ChatTabBadge(): ReactElement {
  return <CountBadge count={countUnreadMessages(useRoomList().data?.rooms ?? [])} />
}
