import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getPartyCapacity, type Ticket } from '../../../../core/hunts'
import { Button, Text } from '../../../components/atoms'
import { useIsOffline } from '../../../features/connection'
import { listSearchOccupants } from '../../../features/hunt/occupants'
import { formatSearchScope, formatUsualWait } from '../../../features/hunt/search/search-view'
import { useCancelSearch, useSearchHints } from '../../../features/hunt/search/use-search'
import type { AccountProps } from '../../account/AccountGate'
import { ElapsedTime } from '../parts/ElapsedTime'
import { QuestPanel } from '../parts/QuestPanel'
import { Seats } from '../parts/Seats'
import { SearchShortcuts } from './SearchShortcuts'

export function SearchingPanel({
  account,
  ticket,
}: AccountProps & { ticket: Ticket }): ReactElement {
  const isFocused = useIsFocused()
  const isOffline = useIsOffline()
  const { peers, usualWaitMs, widenings, posts } = useSearchHints(ticket.id, isFocused)
  const canceling = useCancelSearch()
  return (
    <View className="gap-3">
      <QuestPanel
        questId={ticket.questId}
        caption={`Searching · ${formatSearchScope(ticket)}`}
        trailing={<ElapsedTime since={ticket.createdAt} variant="display" />}
      >
        <Seats
          occupants={listSearchOccupants(account, peers)}
          capacity={getPartyCapacity(ticket.questId)}
          isFilling={isFocused && !isOffline}
        />
        <View className="flex-row items-center gap-3">
          <Text variant="caption" className="flex-1">
            {isOffline && 'You keep your place while you reconnect'}
            {usualWaitMs !== null && formatUsualWait(usualWaitMs)}
          </Text>
          <Button
            label="Cancel"
            accessibilityLabel="Cancel search"
            variant="outline"
            size="compact"
            isBusy={canceling.isPending}
            onPress={canceling.mutate}
          />
        </View>
      </QuestPanel>
      <SearchShortcuts ticket={ticket} widenings={widenings} posts={posts} />
    </View>
  )
}
