import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SECOND_MS } from '../../../../core/common/time'
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '../../../../core/contract/chat'
import { countCharacters } from '../../../../core/contract/text'
import { IconButton, Input, Text } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { setChatDraft, useChatDraft } from '../../../features/chat/drafts'
import { useOutboxStore } from '../../../features/chat/outbox'
import { postText } from '../../../features/chat/post'
import { useIsOffline } from '../../../features/connection'
import { useServerTime } from '../../../features/connection/use-server-time'

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 100
/** Far above the limit, so that a long paste can be shortened instead of being cut. */
const MAX_DRAFT_LENGTH = MAX_MESSAGE_LENGTH * 10

function CooldownNotice({ endsAt }: { endsAt: number }): ReactElement {
  const secondsLeft = Math.max(1, Math.ceil((endsAt - useServerTime(SECOND_MS)) / SECOND_MS))
  return (
    <Notice
      tone="highlight"
      icon={Hourglass}
      message={`Slow down. Your message goes out in ${secondsLeft} s.`}
    />
  )
}

export function Composer({ roomId }: { roomId: string }): ReactElement {
  const draft = useChatDraft(roomId)
  const cooldownEndsAt = useOutboxStore((state) => state.cooldownEndsAt)
  const isOffline = useIsOffline()
  const body = messageBodySchema.cast(draft)
  const length = countCharacters(body)
  const canSend =
    !isOffline && cooldownEndsAt === null && body !== '' && messageBodySchema.isValidSync(body)

  function sendDraft(): void {
    postText(roomId, body)
    setChatDraft(roomId, '')
  }

  return (
    <View className="gap-2">
      {cooldownEndsAt !== null && <CooldownNotice endsAt={cooldownEndsAt} />}
      {length >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          tone={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}
          isTabular
          className="text-right"
        >
          {`${length} / ${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={`max-h-[132px] min-h-11 flex-1 overflow-hidden rounded-[22px] border ${isOffline ? 'border-border bg-raised' : 'border-border-strong bg-surface'}`}
        >
          {/* An invisible copy of the draft sizes the field, so it grows and shrinks with its text. */}
          <Text aria-hidden variant="subtitle" weight="regular" className="px-4 py-2.5 opacity-0">
            {`${draft} `}
          </Text>
          <Input
            aria-label="Message"
            placeholder={isOffline ? 'No connection' : 'Message'}
            value={draft}
            onChangeText={(text) => setChatDraft(roomId, text)}
            editable={!isOffline}
            aria-disabled={isOffline}
            maxLength={MAX_DRAFT_LENGTH}
            multiline
            textAlignVertical="top"
            className="absolute inset-0 px-4 py-2.5 leading-[22px]"
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          tone="onBrand"
          isDisabled={!canSend}
          onPress={sendDraft}
          className="rounded-full bg-brand"
        />
      </View>
    </View>
  )
}
