import type { ReactElement } from 'react'

import { Icon, type IconSource } from '../Icon/Icon'
import type { Tone } from '../Text/variants'
import { Touchable } from '../Touchable/Touchable'

interface IconButtonProps {
  icon: IconSource
  /** Read by screen readers. */
  label: string
  onPress: () => void
  tone?: Tone
  size?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'brand',
  size = 22,
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`items-center justify-center ${isDisabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon source={icon} size={size} tone={tone} />
    </Touchable>
  )
}
