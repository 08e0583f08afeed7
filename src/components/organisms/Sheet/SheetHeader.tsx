import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton, Text } from '../../atoms'

/** The height with a title of one line. */
export const MIN_SHEET_HEADER_HEIGHT = 48

interface SheetHeaderProps {
  title: string
  onClose: () => void
  onHeightChange: (height: number) => void
}

export function SheetHeader({ title, onClose, onHeightChange }: SheetHeaderProps): ReactElement {
  return (
    <View
      className="flex-row items-center px-4 pb-1"
      style={{ minHeight: MIN_SHEET_HEADER_HEIGHT }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label="Close" tone="muted" onPress={onClose} className="-mr-2.5" />
    </View>
  )
}
