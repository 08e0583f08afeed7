import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text, Touchable, WASH_CLASSES, type IconSource, type WashTone } from '../../atoms'

interface NoticeProps {
  message: string
  tone?: WashTone
  icon?: IconSource
  action?: { label: string; onPress: () => void }
}

/** A slim banner for offline, stale, warning and unavailable states. */
export function Notice({ message, tone = 'info', icon = Info, action }: NoticeProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-2 rounded-input px-3 ${WASH_CLASSES[tone]}`}>
      <Icon source={icon} size={16} tone={tone} />
      <Text role={tone === 'danger' ? 'alert' : undefined} tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} className="items-center justify-center">
          <Text variant="label" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}
