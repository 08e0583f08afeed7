import { useNavigation } from '@react-navigation/native'

import { parseRoomId } from '../../../../core/chat/room-id'
import type { RoomSummary } from '../../../../core/contract/chat'
import { useUserId } from '../../../features/account/session-store'
import { formatPreview, getRoomTitle } from '../../../features/chat/format'
import { useUnsentPreview } from '../../../features/chat/use-unsent-preview'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimeOrDay } from '../../../features/formatting/dates'
import type { RootNavigation } from '../../../navigation/routes'

interface RoomLink {
  title: string
  /** The hunter's unsent text, or else the last message. */
  preview: string | null
  timeLabel: string | null
  pressProps: { accessibilityLabel: string; onPress: () => void }
}

export function useRoomLink(room: RoomSummary): RoomLink {
  const navigation = useNavigation<RootNavigation>()
  const userId = useUserId()
  const now = useServerTime()
  const unsentPreview = useUnsentPreview(room)
  const { id: roomId, lastMessage, unreadCount } = room
  const title = getRoomTitle(roomId, room)
  const preview = unsentPreview ?? (lastMessage && formatPreview(lastMessage, userId))

  function openRoom(): void {
    const address = parseRoomId(roomId)
    if (address?.kind === 'party') navigation.navigate('PartyRoom', { partyId: address.groupId })
    else navigation.navigate('ChatRoom', { roomId })
  }

  return {
    title,
    preview,
    timeLabel: lastMessage && formatTimeOrDay(lastMessage.sentAt, now),
    pressProps: {
      accessibilityLabel: [title, unreadCount > 0 && `${unreadCount} unread`, preview]
        .filter(Boolean)
        .join(', '),
      onPress: openRoom,
    },
  }
}
