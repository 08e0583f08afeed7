import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a button role, a 44 dp target and a pressed state. */
export function Touchable({
  className = '',
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...pressableProps}
    />
  )
}
