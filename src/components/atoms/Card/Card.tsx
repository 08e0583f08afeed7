import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Touchable } from '../Touchable/Touchable'

const PADDING_CLASSES = { none: '', tile: 'p-3', regular: 'p-4' } as const

interface CardProps {
  children: ReactNode
  padding?: keyof typeof PADDING_CLASSES
  isSelected?: boolean
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Card({
  children,
  padding = 'regular',
  isSelected = false,
  onPress,
  accessibilityLabel,
  className = '',
  testID,
}: CardProps): ReactElement {
  const colorClass = isSelected ? 'border-brand bg-brand-wash' : 'border-border bg-surface'
  const cardClass = `rounded-card border ${colorClass} ${PADDING_CLASSES[padding]} ${className}`
  if (!onPress)
    return (
      <View testID={testID} className={cardClass}>
        {children}
      </View>
    )
  return (
    <Touchable
      testID={testID}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cardClass}
    >
      {children}
    </Touchable>
  )
}
