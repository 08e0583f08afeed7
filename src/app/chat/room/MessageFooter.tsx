import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text } from '../../../components/atoms'
import type { TimelineRow } from '../../../features/chat/timeline-rows'
import { FailureFooter } from './FailureFooter'

const STATUS_ICONS = { Sending: Clock, Sent: Check, Read: CheckCheck }

interface MessageFooterProps extends Pick<TimelineRow, 'outboxEntry' | 'receipt'> {
  timeLabel: string | null
  canWrite: boolean
}

export function MessageFooter({
  outboxEntry,
  receipt,
  timeLabel,
  canWrite,
}: MessageFooterProps): ReactElement | null {
  if (outboxEntry?.failure) {
    const { message, failure } = outboxEntry
    return <FailureFooter message={message} failure={failure} canWrite={canWrite} />
  }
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
