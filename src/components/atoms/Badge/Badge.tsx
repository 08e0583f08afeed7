import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '../Text/Text'

export const WASH_CLASSES = {
  muted: 'bg-raised',
  brand: 'bg-brand-wash',
  highlight: 'bg-highlight-wash',
  accent: 'bg-accent-wash',
  danger: 'bg-danger-wash',
  info: 'bg-info-wash',
  increase: 'bg-increase-wash',
  decrease: 'bg-decrease-wash',
} as const

export type WashTone = keyof typeof WASH_CLASSES

interface BadgeProps {
  label: string
  tone?: WashTone
  leading?: ReactNode
  className?: string
}

export function Badge({
  label,
  tone = 'brand',
  leading,
  className = '',
}: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${WASH_CLASSES[tone]} ${className}`}
    >
      {leading}
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}
