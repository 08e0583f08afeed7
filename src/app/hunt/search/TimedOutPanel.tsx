import { useNavigation } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Ticket } from '../../../../core/hunts'
import { Button, IconButton, Text } from '../../../components/atoms'
import { draftPostFromSearch } from '../../../features/hunt/board/post-form'
import { acknowledgeTicket } from '../../../features/hunt/hunt-store'
import { TIMEOUT_CAPTION } from '../../../features/hunt/search/search-view'
import { useStartSearch } from '../../../features/hunt/search/use-search'
import type { RootNavigation } from '../../../navigation/routes'
import { QuestPanel } from '../parts/QuestPanel'

export function TimedOutPanel({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const starting = useStartSearch()
  return (
    <QuestPanel
      questId={ticket.questId}
      caption={TIMEOUT_CAPTION}
      trailing={
        <IconButton
          icon={X}
          label="Dismiss"
          tone="default"
          onPress={acknowledgeTicket}
          className="-mr-2"
        />
      }
    >
      <Text>Try the board: a post stays up for an hour, and yours is already filled in.</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Post on the board"
          size="compact"
          onPress={() => navigation.navigate('CreatePost', draftPostFromSearch(ticket))}
          className="grow"
        />
        <Button
          label="Search again"
          variant="outline"
          size="compact"
          isBusy={starting.isPending}
          onPress={() => starting.mutate(ticket)}
          className="grow"
        />
      </View>
    </QuestPanel>
  )
}
