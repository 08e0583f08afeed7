import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Card, Text, type Tone } from '../../atoms'

interface StatTileProps {
  label: string
  value: string
  leading?: ReactNode
  caption?: string
  tone?: Tone
  /** Overrides `tone`, for a game color such as an element's. */
  color?: string
  onPress?: () => void
}

/** One labeled figure. Tiles in a row share its width equally. */
export function StatTile({
  label,
  value,
  leading,
  caption,
  tone,
  color,
  onPress,
}: StatTileProps): ReactElement {
  return (
    <Card padding="tile" onPress={onPress} className="flex-1 justify-center gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {leading}
        <Text
          variant="title"
          isFixedSize
          weight="bold"
          tone={tone}
          style={color ? { color } : undefined}
        >
          {value}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  )
}
