import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '../../atoms'

interface SectionProps {
  title: string
  /** Muted text at the end of the title row. */
  detail?: string
  action?: ReactNode
  children?: ReactNode
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="label">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        {action}
      </View>
      {children}
    </View>
  )
}
