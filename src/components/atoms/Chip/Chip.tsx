import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconSource } from '../Icon/Icon'
import { Text } from '../Text/Text'
import { Touchable } from '../Touchable/Touchable'

interface ChipProps {
  label: string
  onPress: () => void
  isSelected?: boolean
  isDisabled?: boolean
  /** A `checkbox` or `radio` chip announces `isSelected`; a `button` chip only shows it. */
  role?: 'button' | 'checkbox' | 'radio'
  leading?: ReactNode
  trailingIcon?: IconSource
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  role = 'button',
  leading,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'brand' : 'default'
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`max-w-full justify-center ${isDisabled ? 'opacity-30' : ''}`}
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${isSelected ? 'border-brand bg-brand-wash' : 'border-border bg-surface'}`}
      >
        {leading}
        <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  )
}
