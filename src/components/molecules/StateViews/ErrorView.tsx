import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, Icon, Text } from '../../atoms'

interface ErrorViewProps {
  title: string
  message: string
  onRetry?: () => void
}

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <Icon source={TriangleAlert} size={28} strokeWidth={1.75} tone="danger" />
      <View role="alert" className="max-w-72 gap-1">
        <Text variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {onRetry && <Button label="Try again" variant="outline" size="compact" onPress={onRetry} />}
    </View>
  )
}
