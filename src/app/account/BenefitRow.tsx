import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '../../components/atoms'

interface BenefitRowProps {
  picture: ReactNode
  title: string
  detail: string
}

export function BenefitRow({ picture, title, detail }: BenefitRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      {picture}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  )
}
