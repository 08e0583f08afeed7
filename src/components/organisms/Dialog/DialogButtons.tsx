import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../atoms'

interface DialogButtonsProps {
  submitLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isSubmitting?: boolean
  onSubmit: () => void
  onCancel: () => void
}

export function DialogButtons({
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isSubmitting,
  onSubmit,
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={cancelLabel}
        variant="outline"
        size="compact"
        onPress={onCancel}
        className="grow"
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="compact"
        isBusy={isSubmitting}
        onPress={onSubmit}
        className="grow"
      />
    </View>
  )
}
