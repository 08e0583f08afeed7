import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, Text } from '../../../components/atoms'
import { appendToChatDraft } from '../../../features/chat/drafts'
import { useOutboxStore, type OutboxEntry, type SendFailure } from '../../../features/chat/outbox'
import { copyText } from '../../../features/feedback/clipboard'

interface FailureFooterProps {
  message: OutboxEntry['message']
  failure: SendFailure
  /** False while the room has no composer, when neither an edit nor a retry could be sent. */
  canWrite: boolean
}

export function FailureFooter({ message, failure, canWrite }: FailureFooterProps): ReactElement {
  const { enqueue, remove } = useOutboxStore()
  const { clientId, roomId, body } = message
  const hasText = body !== ''
  const canRetry = canWrite && failure.cause !== 'content'

  function moveToComposer(): void {
    appendToChatDraft(roomId, body)
    remove(clientId)
  }

  return (
    <View className="max-w-full items-end pt-1">
      <Text role="alert" variant="caption" tone="danger" className="text-right">
        {`Not sent. ${failure.reason}`}
      </Text>
      <View className="flex-row gap-2">
        <Chip label="Delete" onPress={() => remove(clientId)} />
        {hasText && canWrite && (
          <Chip label="Edit" isSelected={!canRetry} onPress={moveToComposer} />
        )}
        {hasText && !canWrite && (
          <Chip label="Copy" isSelected onPress={() => void copyText(body, 'Message')} />
        )}
        {canRetry && <Chip label="Retry" isSelected onPress={() => enqueue(message)} />}
      </View>
    </View>
  )
}
