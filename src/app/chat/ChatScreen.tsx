import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useMemo, type ReactElement } from 'react'

import { Row, RowGroup } from '../../components/molecules'
import { Page, PageList } from '../../components/templates'
import { listConversations } from '../../features/chat/room-list'
import {
  loadMoreConversations,
  reloadRoomList,
  useRoomList,
} from '../../features/chat/room-list-query'
import { useIsForeground } from '../../features/device/use-is-foreground'
import type { RootNavigation } from '../../navigation/routes'
import { AccountGate } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { HubActions } from './hub/HubActions'
import { HubHeader } from './hub/HubHeader'
import { RoomRow } from './hub/RoomRow'
import { RoomPlaceholder } from './room/RoomPlaceholder'

/** Public rooms are polled here: joining all seven would deliver every message to show only one. */
const PUBLIC_ROOM_REFRESH_MS = 15_000

function ChatHub(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const isFocused = useIsFocused()
  const { data, error, refetch } = useRoomList(
    useIsForeground() && isFocused && PUBLIC_ROOM_REFRESH_MS,
  )
  const conversations = useMemo(() => listConversations(data?.rooms ?? []), [data])
  useFocusEffect(reloadRoomList)

  return (
    <Page title="Chat" actions={<HubActions />} toolbar={<OfflineBanner />}>
      {data ? (
        <PageList
          data={conversations}
          keyExtractor={(room) => room.id}
          renderItem={({ item }) => <RoomRow room={item} />}
          onEndReached={loadMoreConversations}
          ListHeaderComponent={<HubHeader rooms={data.rooms} />}
          ListEmptyComponent={
            <RowGroup>
              <Row
                icon={UserPlus}
                title="No conversations yet"
                subtitle="Find a friend, or tap any hunter’s name"
                onPress={() => navigation.navigate('Friends')}
              />
            </RowGroup>
          }
        />
      ) : (
        <RoomPlaceholder error={error} onRetry={() => void refetch()} />
      )}
    </Page>
  )
}

export function ChatScreen(): ReactElement {
  return (
    <AccountGate feature="chat" title="Chat">
      {() => <ChatHub />}
    </AccountGate>
  )
}
