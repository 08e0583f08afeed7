import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { parseRoomId } from '../../../../core/chat/room-id'
import type { RoomDetails } from '../../../../core/contract/chat'
import { Text } from '../../../components/atoms'
import { EmptyView } from '../../../components/molecules'

const EMPTY_TEXT = { title: 'No messages yet', hint: 'Say hello, or ask who is up for a hunt.' }
const BLOCKED_TEXT = {
  title: 'Messages hidden',
  hint: 'You don’t see messages from hunters you block.',
}

export function EmptyConversation({ room }: { room: RoomDetails }): ReactElement {
  // Below the party's overview, a small phone has no room for the full view.
  const isCompact = parseRoomId(room.id)?.kind === 'party'
  return (
    <View className="flex-1 justify-center overflow-hidden">
      {isCompact ? (
        <Text tone="muted" className="px-4 text-center">
          No messages yet. Say hello to your party.
        </Text>
      ) : (
        <EmptyView icon={MessageCircle} {...(room.isPeerBlocked ? BLOCKED_TEXT : EMPTY_TEXT)} />
      )}
    </View>
  )
}
