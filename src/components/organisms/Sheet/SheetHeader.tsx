import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton, Text } from '../../atoms'

export function SheetHeader({
  title,
  onClose,
}: {
  title: string
  onClose: () => void
}): ReactElement {
  return (
    <View className="flex-row items-center">
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label="Close" tone="muted" onPress={onClose} className="-mr-2.5" />
    </View>
  )
}
