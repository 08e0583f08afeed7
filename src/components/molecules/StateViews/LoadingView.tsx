import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Spinner, Text } from '../../atoms'

export function LoadingView({ message }: { message: string }): ReactElement {
  return (
    <View aria-busy className="items-center gap-3 px-4 py-10">
      <Spinner size="large" />
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  )
}
