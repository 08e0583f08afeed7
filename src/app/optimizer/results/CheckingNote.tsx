import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Spinner, Text } from '../../../components/atoms'

export function CheckingNote({ message }: { message: string }): ReactElement {
  return (
    <View aria-busy className="min-h-11 flex-row items-center gap-2">
      <Spinner />
      <Text tone="muted">{message}</Text>
    </View>
  )
}
