import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '../Text/Text'

const MAX_DISPLAYED_COUNT = 99

/** An unread or pending count; renders nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null
  return (
    <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1">
      <Text variant="micro" weight="bold" tone="onAccent" numberOfLines={1} isFixedSize isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
