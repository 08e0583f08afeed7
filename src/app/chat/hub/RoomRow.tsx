import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { RoomSummary } from '../../../../core/contract/chat'
import { Card, CountBadge, Text } from '../../../components/atoms'
import { RoomAvatar } from '../RoomAvatar'
import { useRoomLink } from './use-room-link'

export function RoomRow({ room }: { room: RoomSummary }): ReactElement {
  const { title, preview, timeLabel, pressProps } = useRoomLink(room)
  const isUnread = room.unreadCount > 0
  return (
    <Card padding="tile" className="flex-row items-center gap-3" {...pressProps}>
      <RoomAvatar room={room} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
            {timeLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text tone={isUnread ? 'default' : 'muted'} numberOfLines={1} className="flex-1">
            {preview ?? 'No messages yet'}
          </Text>
          <CountBadge count={room.unreadCount} />
        </View>
      </View>
    </Card>
  )
}
