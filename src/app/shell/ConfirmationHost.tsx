import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms'
import { Dialog } from '../../components/organisms'
import { resolveConfirmation, useConfirmationStore } from '../../features/feedback/confirmation'

export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationStore((state) => state.pending)
  if (!request) return null
  const cancelRequest = (): void => resolveConfirmation(false)
  return (
    <Dialog isVisible title={request.title} message={request.message} onClose={cancelRequest}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={request.cancelLabel ?? 'Cancel'}
          variant="outline"
          size="compact"
          onPress={cancelRequest}
          className="grow"
        />
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          size="compact"
          onPress={() => resolveConfirmation(true)}
          className="grow"
        />
      </View>
    </Dialog>
  )
}
