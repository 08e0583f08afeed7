import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text, Touchable } from '../../../components/atoms'
import { STATUS_PLACEHOLDERS } from '../../../features/chat/format'
import type { TimelineRow } from '../../../features/chat/timeline-rows'

const LONG_PRESS_DELAY_MS = 350
/** Three or more line breaks in a row would let a short message fill the screen. */
const EXTRA_BLANK_LINES = /\n\s*\n\s*\n/g

interface MessageBubbleProps extends Pick<TimelineRow, 'message' | 'isOwn'> {
  onLongPress: () => void
}

export function MessageBubble({ message, isOwn, onLongPress }: MessageBubbleProps): ReactElement {
  const shapeClass = `rounded-[20px] border px-3.5 py-2 ${isOwn ? 'rounded-tr-[6px]' : 'rounded-tl-[6px]'}`
  if (message.status !== 'visible') {
    return (
      <View className={`max-w-full flex-row items-center gap-2 border-border ${shapeClass}`}>
        <Icon source={EyeOff} size={14} tone="muted" />
        <Text tone="muted" className="shrink">
          {STATUS_PLACEHOLDERS[message.status]}
        </Text>
      </View>
    )
  }
  return (
    <Touchable
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      accessibilityActions={[{ name: 'activate', label: 'Message options' }]}
      onAccessibilityAction={onLongPress}
      className={`max-w-full justify-center overflow-hidden ${shapeClass} ${isOwn ? 'border-brand bg-brand' : 'border-border bg-surface'}`}
    >
      <Text variant="subtitle" weight="regular" tone={isOwn ? 'onBrand' : 'default'}>
        {message.body.replace(EXTRA_BLANK_LINES, '\n\n')}
      </Text>
    </Touchable>
  )
}
