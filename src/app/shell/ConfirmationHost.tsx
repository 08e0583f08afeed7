import type { ReactElement } from 'react'

import { Dialog, DialogButtons } from '../../components/organisms'
import { resolveConfirmation, useConfirmationStore } from '../../features/feedback/confirmation'

export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationStore((state) => state.pending)
  if (!request) return null
  const cancelRequest = (): void => resolveConfirmation(false)
  return (
    <Dialog isVisible title={request.title} message={request.message} onClose={cancelRequest}>
      <DialogButtons
        submitLabel={request.confirmLabel}
        cancelLabel={request.cancelLabel}
        isDestructive={request.isDestructive}
        onSubmit={() => resolveConfirmation(true)}
        onCancel={cancelRequest}
      />
    </Dialog>
  )
}
