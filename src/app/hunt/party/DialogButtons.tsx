import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../../components/atoms'

interface DialogButtonsProps {
  submitLabel: string
  isSubmitting: boolean
  onSubmit: () => void
  onCancel: () => void
}

export function DialogButtons({
  submitLabel,
  isSubmitting,
  onSubmit,
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Cancel" variant="outline" size="compact" onPress={onCancel} className="grow" />
      <Button
        label={submitLabel}
        size="compact"
        isBusy={isSubmitting}
        onPress={onSubmit}
        className="grow"
      />
    </View>
  )
}
