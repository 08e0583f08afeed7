import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, Icon, Text } from '../../../components/atoms'
import { appendToChatDraft } from '../../../features/chat/drafts'
import { useOutboxStore } from '../../../features/chat/outbox'
import type { TimelineRow } from '../../../features/chat/timeline-rows'

const STATUS_ICONS = { Sending: Clock, Sent: Check, Read: CheckCheck }

function SendFailure({ message, failure }: NonNullable<TimelineRow['outboxEntry']>): ReactElement {
  const { enqueue, remove } = useOutboxStore()

  function moveToComposer(): void {
    appendToChatDraft(message.roomId, message.body)
    remove(message.clientId)
  }

  return (
    <View className="items-end pt-1">
      <Text role="alert" variant="caption" tone="danger" className="text-right">
        {`Not sent. ${failure}`}
      </Text>
      <View className="flex-row gap-2">
        <Chip label="Delete" onPress={() => remove(message.clientId)} />
        {!message.buildCode && <Chip label="Edit" onPress={moveToComposer} />}
        <Chip label="Retry" isSelected onPress={() => enqueue(message)} />
      </View>
    </View>
  )
}

interface MessageFooterProps extends Pick<TimelineRow, 'outboxEntry' | 'receipt'> {
  timeLabel: string | null
}

export function MessageFooter({
  outboxEntry,
  receipt,
  timeLabel,
}: MessageFooterProps): ReactElement | null {
  if (outboxEntry?.failure) return <SendFailure {...outboxEntry} />
  const status = outboxEntry ? 'Sending' : receipt
  if (!status && !timeLabel) return null
  const tone = status === 'Read' ? 'brand' : 'muted'
  return (
    <View className="flex-row items-center gap-1 px-1 pt-0.5">
      <Text variant="micro" tone="muted">
        {timeLabel}
      </Text>
      {status && (
        <>
          <Icon source={STATUS_ICONS[status]} size={13} tone={tone} />
          <Text variant="micro" weight="semibold" tone={tone}>
            {status}
          </Text>
        </>
      )}
    </View>
  )
}
