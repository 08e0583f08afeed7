import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Spinner, Text, Touchable } from '../../../components/atoms'
import { useAction } from '../../../features/connection'
import type { MenuItem } from './MenuButton'

/** An icon above a short label, for a row of equal actions. */
export function ActionTile({ label, icon, isDestructive, action }: MenuItem): ReactElement {
  const { isPending, mutate } = useAction(async () => action())
  return (
    <Touchable
      disabled={isPending}
      aria-busy={isPending}
      onPress={() => mutate()}
      className="shrink grow items-center gap-1 px-1 py-2.5"
    >
      <View className="h-5 justify-center">
        {isPending ? <Spinner /> : <Icon source={icon} tone={isDestructive ? 'danger' : 'brand'} />}
      </View>
      <Text
        variant="caption"
        weight="semibold"
        tone={isDestructive ? 'danger' : 'default'}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
