import { create } from 'zustand'

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationState {
  pending: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }))

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed)
  useConfirmationStore.setState({ pending: null })
}

/** Shows a confirmation dialog, canceling any that is already open. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false)
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...request, resolve } }),
  )
}
