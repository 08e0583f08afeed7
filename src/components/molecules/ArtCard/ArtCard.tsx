import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getPalette, ThemeScope, useTheme } from '../../../theme'
import { Touchable } from '../../atoms'

interface ArtCardProps {
  children: ReactNode
  /** Fills the card and fades out toward the text on the left. */
  background?: ReactNode
  /** Fills the card above the fade, for an emblem. */
  foreground?: ReactNode
  minHeight?: number
  onPress?: () => void
  accessibilityLabel?: string
}

/** A card that is dark in every theme. It rebinds the color roles, so any component works inside. */
export function ArtCard({
  children,
  background,
  foreground,
  minHeight = 112,
  onPress,
  accessibilityLabel,
}: ArtCardProps): ReactElement {
  const { surface } = getPalette(useTheme().id, 'dark')
  const card = (
    <ThemeScope
      mode="dark"
      className="justify-center overflow-hidden rounded-card border border-border bg-surface p-4"
      style={{ minHeight }}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <View className="absolute inset-0">{background}</View>
        <LinearGradient
          colors={[`${surface}f2`, `${surface}d9`, `${surface}00`]}
          locations={[0, 0.38, 0.8]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute inset-0">{foreground}</View>
      </View>
      {children}
    </ThemeScope>
  )
  if (!onPress) return card
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {card}
    </Touchable>
  )
}
