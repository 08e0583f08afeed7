import ImageIcon from 'lucide-react-native/icons/image'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import type { Message } from '../../../../core/contract/chat'
import { Chip, Icon, Text } from '../../../components/atoms'
import { formatNotice } from '../../../features/chat/format'
import type { TimelineRow } from '../../../features/chat/timeline-rows'
import { formatClockTime } from '../../../features/formatting/dates'
import { HunterAvatar } from '../../card/HunterAvatar'
import { HunterName } from '../../card/HunterName'
import { BuildAttachment } from './BuildAttachment'
import { MessageBubble } from './MessageBubble'
import { MessageFooter } from './MessageFooter'

export interface MessageHandlers {
  onOpenActions: (message: Message) => void
  onOpenImage: (uploadId: string) => void
}

interface MessageRowProps extends TimelineRow, MessageHandlers {
  isDirect: boolean
  canWrite: boolean
}

function Divider({ label, isUnread = false }: { label: string; isUnread?: boolean }): ReactElement {
  const lineClass = `h-px flex-1 ${isUnread ? 'bg-accent' : 'bg-border'}`
  return (
    <View className="flex-row items-center gap-3 pt-4">
      <View className={lineClass} />
      <Text variant="caption" weight="semibold" tone={isUnread ? 'accent' : 'muted'}>
        {label}
      </Text>
      <View className={lineClass} />
    </View>
  )
}

function SenderLine({ message: { sender, sentAt } }: { message: Message }): ReactElement {
  const rankLabel = sender?.hunterRank ? `HR ${sender.hunterRank} · ` : ''
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <HunterName hunter={sender} />
      <Text variant="micro" tone="muted" numberOfLines={1} className="shrink-0">
        {rankLabel + formatClockTime(sentAt)}
      </Text>
    </View>
  )
}

function TextMessage(props: MessageRowProps): ReactElement {
  const { message, isOwn, isGroupStart, isGroupEnd, isDirect, onOpenActions, onOpenImage } = props
  const { body, buildCode, uploadId, sentAt } = message
  const hasSender = !isOwn && !isDirect
  const openActions = (): void => onOpenActions(message)
  return (
    <View className={`flex-row gap-3 ${isGroupStart ? 'pt-3' : 'pt-0.5'}`}>
      {hasSender && (
        <View className="w-8 pt-1">
          {isGroupStart && <HunterAvatar hunter={message.sender} size={32} />}
        </View>
      )}
      <View
        className={`flex-1 gap-0.5 ${isOwn ? 'items-end pl-12' : 'items-start'} ${isDirect && !isOwn ? 'pr-12' : ''}`}
      >
        {hasSender && isGroupStart && <SenderLine message={message} />}
        {(body !== '' || !buildCode) && (
          <MessageBubble message={message} isOwn={isOwn} onLongPress={openActions} />
        )}
        {buildCode !== null && <BuildAttachment code={buildCode} onLongPress={openActions} />}
        {uploadId !== null && (
          <Chip
            label="View image"
            leading={<Icon source={ImageIcon} size={14} />}
            onPress={() => onOpenImage(uploadId)}
          />
        )}
        <MessageFooter
          outboxEntry={props.outboxEntry}
          receipt={props.receipt}
          canWrite={props.canWrite}
          timeLabel={isGroupEnd && !hasSender ? formatClockTime(sentAt) : null}
        />
      </View>
    </View>
  )
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, dayLabel, isFirstUnread } = props
  return (
    <View className="px-4">
      {dayLabel !== null && <Divider label={dayLabel} />}
      {isFirstUnread && <Divider label="New messages" isUnread />}
      {message.kind === 'text' ? (
        <TextMessage {...props} />
      ) : (
        <Text variant="caption" tone="muted" className="pt-3 text-center">
          {formatNotice(message)}
        </Text>
      )}
    </View>
  )
})
