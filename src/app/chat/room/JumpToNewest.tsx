import ArrowDown from 'lucide-react-native/icons/arrow-down'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { CountBadge, Icon, Touchable } from '../../../components/atoms'

interface JumpToNewestProps {
  unseenCount: number
  onPress: () => void
}

export function JumpToNewest({ unseenCount, onPress }: JumpToNewestProps): ReactElement {
  return (
    <Touchable
      aria-label="Jump to newest"
      onPress={() => onPress()}
      className="absolute bottom-3 right-4 items-center justify-center rounded-full border border-border-strong bg-surface"
    >
      <Icon source={ArrowDown} tone="brand" />
      <View className="absolute -top-2.5">
        <CountBadge count={unseenCount} />
      </View>
    </Touchable>
  )
}
