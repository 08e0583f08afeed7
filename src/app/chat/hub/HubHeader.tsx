import { useNavigation } from '@react-navigation/native'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { RoomSummary } from '../../../../core/contract/chat'
import { CountBadge } from '../../../components/atoms'
import { Row, RowGroup, Section } from '../../../components/molecules'
import { findRoomOfKind } from '../../../features/chat/room-list'
import { useReceivedInvites } from '../../../features/social/queries'
import type { RootNavigation } from '../../../navigation/routes'
import { PublicRooms } from './PublicRooms'
import { RoomRow } from './RoomRow'

/** Everything above the list of direct messages. */
export function HubHeader({ rooms }: { rooms: RoomSummary[] }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const partyRoom = findRoomOfKind(rooms, 'party')
  const guildRoom = findRoomOfKind(rooms, 'guild')
  const guildInviteCount = useReceivedInvites('guild').length
  return (
    <View className="gap-4 pb-2">
      <PublicRooms rooms={rooms} />
      <Section title={partyRoom ? 'Party and guild' : 'Guild'}>
        {partyRoom && <RoomRow room={partyRoom} />}
        {guildRoom ? (
          <RoomRow room={guildRoom} />
        ) : (
          <RowGroup>
            <Row
              icon={Flag}
              title="Join or start a guild"
              subtitle="A room for your regulars"
              trailing={guildInviteCount > 0 ? <CountBadge count={guildInviteCount} /> : undefined}
              onPress={() => navigation.navigate('Guild')}
            />
          </RowGroup>
        )}
      </Section>
      <Section title="Direct messages" />
    </View>
  )
}
