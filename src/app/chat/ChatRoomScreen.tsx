import { useNavigation } from '@react-navigation/native'
import IdCard from 'lucide-react-native/icons/id-card'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { isPublicRoom, parseRoomId, type RoomKind } from '../../../core/chat/room-id'
import type { HunterSummary } from '../../../core/contract/hunter'
import { IconButton, Text } from '../../components/atoms'
import { Page } from '../../components/templates'
import { getRoomTitle } from '../../features/chat/format'
import { useRoomIdentity } from '../../features/chat/use-room-identity'
import type { RootNavigation, ScreenProps } from '../../navigation/routes'
import { AccountGate } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { HunterAvatar } from '../card/HunterAvatar'
import { HunterName } from '../card/HunterName'
import { RoomView } from './RoomView'

const SUBTITLES: Partial<Record<RoomKind, string>> = {
  world: 'Hunters of every region',
  region: 'Regional room',
  guild: 'Only members see this room',
}

function PeerTitle({ peer }: { peer: HunterSummary }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <HunterAvatar hunter={peer} size={32} />
      <View className="flex-1">
        <View className="flex-row">
          <HunterName hunter={peer} />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {peer.hunterRank ? `${peer.hunterId} · HR ${peer.hunterRank}` : peer.hunterId}
        </Text>
      </View>
    </View>
  )
}

function RoomPage({ roomId }: { roomId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const room = useRoomIdentity(roomId)
  const kind = parseRoomId(roomId)?.kind
  const peer = room?.peer
  return (
    <Page
      title={peer ? <PeerTitle peer={peer} /> : getRoomTitle(roomId, room)}
      subtitle={kind && SUBTITLES[kind]}
      toolbar={<OfflineBanner />}
      actions={
        <>
          {isPublicRoom(roomId) && (
            <IconButton
              icon={ScrollText}
              label="Community rules"
              onPress={() => navigation.navigate('CommunityRules')}
            />
          )}
          {kind === 'guild' && (
            <IconButton
              icon={Users}
              label="Guild members"
              onPress={() => navigation.navigate('Guild', undefined, { pop: true })}
            />
          )}
          {peer && (
            <IconButton
              icon={IdCard}
              label="Guild card"
              onPress={() => navigation.navigate('HunterCard', { hunterId: peer.hunterId })}
            />
          )}
        </>
      }
    >
      <RoomView roomId={roomId} />
    </Page>
  )
}

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>): ReactElement {
  return (
    <AccountGate feature="chat" title="Chat">
      {() => <RoomPage roomId={route.params.roomId} />}
    </AccountGate>
  )
}
