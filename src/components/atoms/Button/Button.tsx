import type { ReactElement } from 'react'

import { Icon, type IconSource } from '../Icon/Icon'
import { Spinner } from '../Spinner/Spinner'
import { Text } from '../Text/Text'
import { Touchable } from '../Touchable/Touchable'

const BUTTON_STYLES = {
  primary: { containerClass: 'bg-brand', tone: 'onBrand' },
  outline: { containerClass: 'border border-border-strong bg-surface', tone: 'default' },
  plain: { containerClass: '', tone: 'brand' },
  danger: { containerClass: 'border border-danger', tone: 'danger' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof BUTTON_STYLES
  size?: 'regular' | 'compact'
  icon?: IconSource
  isBusy?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactElement {
  const { containerClass, tone } = BUTTON_STYLES[variant]
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 ${size === 'regular' ? 'py-3' : 'py-2'} ${containerClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon source={icon} size={18} tone={tone} />}
      <Text variant={size === 'regular' ? 'subtitle' : 'label'} tone={tone} className="text-center">
        {label}
      </Text>
    </Touchable>
  )
}
