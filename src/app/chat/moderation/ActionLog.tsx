import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ModerationLogEntry } from '../../../../core/contract/moderation'
import { Badge, Button, Card, Text } from '../../../components/atoms'
import { EmptyView } from '../../../components/molecules'
import { PageList } from '../../../components/templates'
import { getDisplayName } from '../../../features/chat/format'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimeOrDay } from '../../../features/formatting/dates'
import { undoModerationAction } from '../../../features/moderation/actions'
import { describeAction, isOperatorAction } from '../../../features/moderation/labels'
import { useModerationLog } from '../../../features/moderation/use-moderation-log'
import { QueryPlaceholder } from '../../shell/QueryPlaceholder'

function LogEntryCard({ entry }: { entry: ModerationLogEntry }): ReactElement {
  const now = useServerTime()
  const isByOperator = isOperatorAction(entry)
  return (
    <Card padding="tile" className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{describeAction(entry)}</Text>
        {entry.messageBody !== null && (
          <Text tone="muted" numberOfLines={2}>{`“${entry.messageBody}”`}</Text>
        )}
        <Text variant="caption" tone="muted">
          {`${isByOperator ? 'Server operator' : getDisplayName(entry.actor)} · ${formatTimeOrDay(entry.createdAt, now)}`}
        </Text>
        {entry.undoneAt !== null && (
          <Text
            variant="caption"
            tone="muted"
          >{`Undone by ${getDisplayName(entry.undoneBy)} · ${formatTimeOrDay(entry.undoneAt, now)}`}</Text>
        )}
      </View>
      {entry.undoneAt !== null && <Badge tone="muted" label="Undone" />}
      {entry.undoneAt === null && !isByOperator && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo: ${describeAction(entry)}`}
          variant="outline"
          size="compact"
          onPress={() => void undoModerationAction(entry.id)}
        />
      )}
    </Card>
  )
}

export function ActionLog(): ReactElement {
  const { data, error, refetch, fetchNextPage } = useModerationLog()
  if (!data) return <QueryPlaceholder subject="the log" query={{ error, refetch }} />
  return (
    <PageList
      data={data}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <LogEntryCard entry={item} />}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={
        <EmptyView
          icon={ScrollText}
          title="Nothing logged yet"
          hint="Every moderator’s action is recorded here."
        />
      }
    />
  )
}
