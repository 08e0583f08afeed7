import X from 'lucide-react-native/icons/x'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '../../../components/atoms'
import { Row } from '../../../components/molecules'

interface RemovableRowProps extends Omit<ComponentProps<typeof Row>, 'trailing'> {
  removeLabel: string
  onRemove: () => void
}

export function RemovableRow({
  removeLabel,
  onRemove,
  ...rowProps
}: RemovableRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row {...rowProps} trailing={null} />
      </View>
      <IconButton
        icon={X}
        label={removeLabel}
        tone="muted"
        size={18}
        className="-mr-3"
        onPress={onRemove}
      />
    </View>
  )
}
