import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { decodeBuildCode } from '../../../../core/builds/code'
import type { Message } from '../../../../core/contract/chat'
import type { Decision, ModerationCase } from '../../../../core/contract/moderation'
import { Badge, Button, Card, Chip, Text } from '../../../components/atoms'
import { getDisplayName, getRoomTitle } from '../../../features/chat/format'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimeOrDay } from '../../../features/formatting/dates'
import { formatCount } from '../../../features/formatting/numbers'
import { joinParts } from '../../../features/formatting/text'
import { decideCase } from '../../../features/moderation/actions'
import { summarizeReasons } from '../../../features/moderation/labels'
import { HunterAvatar } from '../../card/HunterAvatar'
import { HunterName } from '../../card/HunterName'

interface CaseCardProps {
  moderationCase: ModerationCase
  onMute: (moderationCase: ModerationCase) => void
  onOpenImage: (uploadId: string) => void
}

function ContextLine({
  message,
  isReported,
}: {
  message: Message
  isReported: boolean
}): ReactElement {
  const buildName = message.buildCode && decodeBuildCode(message.buildCode)?.name
  const text = joinParts(message.body, buildName && `Build “${buildName}”`)
  const tone = isReported ? 'danger' : 'muted'
  return (
    <View className={`rounded-note px-2 py-1 ${isReported ? 'bg-danger-wash' : 'bg-transparent'}`}>
      <Text tone={tone}>
        <Text variant="label" tone={tone}>{`${getDisplayName(message.sender)} `}</Text>
        {text}
      </Text>
    </View>
  )
}

export function CaseCard({ moderationCase, onMute, onOpenImage }: CaseCardProps): ReactElement {
  const { target, context, messageId, reasons, mutedUntil, isBanned, firstReportedAt } =
    moderationCase
  const message = context.find(({ id }) => id === messageId)
  const uploadId = message?.uploadId
  const now = useServerTime()
  const deciding = useMutation({
    mutationFn: (decision: Decision) => decideCase(moderationCase, decision),
  })

  function renderDecision(decision: Decision, label: string): ReactElement {
    return (
      <Button
        label={label}
        variant={decision === 'ban' ? 'danger' : 'outline'}
        size="compact"
        isDisabled={deciding.isPending}
        onPress={() => (decision === 'mute' ? onMute(moderationCase) : deciding.mutate(decision))}
        className={message ? 'grow basis-[40%]' : 'grow'}
      />
    )
  }

  return (
    <Card padding="tile" className="gap-3" testID="moderation-case">
      <View className="flex-row items-center gap-3">
        <HunterAvatar hunter={target} />
        <View className="flex-1">
          <View className="flex-row">
            <HunterName hunter={target} />
          </View>
          <Text variant="caption" tone="muted">
            {`${message ? getRoomTitle(message.roomId) : 'Guild card'} · ${formatTimeOrDay(firstReportedAt, now)}`}
          </Text>
        </View>
        <Badge tone="accent" label={formatCount(reasons.length, 'report')} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {summarizeReasons(reasons).map((label) => (
          <Badge key={label} tone="muted" label={label} />
        ))}
        {message?.status === 'hidden' && <Badge tone="highlight" label="Hidden" />}
        {message?.status === 'removed' && <Badge tone="highlight" label="Removed" />}
        {(mutedUntil ?? 0) > now && <Badge tone="highlight" label="Muted" />}
        {isBanned && <Badge tone="danger" label="Banned" />}
      </View>
      {context.length > 0 && (
        <View className="rounded-input bg-page p-1">
          {context.map((line) => (
            <ContextLine key={line.id} message={line} isReported={line === message} />
          ))}
        </View>
      )}
      {uploadId ? <Chip label="View image" onPress={() => onOpenImage(uploadId)} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {renderDecision('restore', message && message.status !== 'visible' ? 'Restore' : 'Dismiss')}
        {message && renderDecision('remove', 'Remove')}
        {target && renderDecision('mute', 'Mute')}
        {target && renderDecision('ban', 'Ban')}
      </View>
    </Card>
  )
}
