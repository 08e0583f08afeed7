import Globe from 'lucide-react-native/icons/globe'
import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { parseRoomId } from '../../../../core/chat/room-id'
import type { RoomSummary } from '../../../../core/contract/chat'
import { LocaleScene } from '../../../components/art'
import { Card, CountBadge, Icon, Text } from '../../../components/atoms'
import { ArtCard } from '../../../components/molecules'
import { useSessionStore } from '../../../features/account/session-store'
import { findRoomOfKind } from '../../../features/chat/room-list'
import { useRoomLink } from './use-room-link'

function WorldCard({ room }: { room: RoomSummary }): ReactElement {
  const { title, preview, timeLabel, pressProps } = useRoomLink(room)
  return (
    <ArtCard background={<LocaleScene localeId="windward-plains" />} {...pressProps}>
      <View className="w-2/3 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon source={Globe} size={13} tone="muted" />
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {timeLabel ? `All regions · ${timeLabel}` : 'All regions'}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="heading">{title}</Text>
          <CountBadge count={room.unreadCount} />
        </View>
        <Text numberOfLines={1}>{preview ?? 'Be the first to say hello'}</Text>
      </View>
    </ArtCard>
  )
}

function RegionTile({ room }: { room: RoomSummary }): ReactElement {
  const { title, preview, pressProps } = useRoomLink(room)
  const isHome = useSessionStore((state) => state.account?.region === room.id)
  return (
    <Card
      padding="none"
      isSelected={isHome}
      className="min-h-[72px] grow basis-[30%] gap-0.5 p-2.5"
      {...pressProps}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="label" tone={isHome ? 'brand' : 'default'}>
          {room.id}
        </Text>
        <View className="flex-1">{isHome && <Icon source={House} size={12} tone="brand" />}</View>
        <CountBadge count={room.unreadCount} />
      </View>
      <Text variant="micro" tone="muted" numberOfLines={2}>
        {preview ?? title}
      </Text>
    </Card>
  )
}

export function PublicRooms({ rooms }: { rooms: RoomSummary[] }): ReactElement {
  const worldRoom = findRoomOfKind(rooms, 'world')
  const regionRooms = rooms.filter((room) => parseRoomId(room.id)?.kind === 'region')
  return (
    <View className="gap-2">
      {worldRoom && <WorldCard room={worldRoom} />}
      <View className="flex-row flex-wrap gap-2">
        {regionRooms.map((room) => (
          <RegionTile key={room.id} room={room} />
        ))}
      </View>
    </View>
  )
}
