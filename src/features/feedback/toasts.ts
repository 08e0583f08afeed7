import { create } from 'zustand'

export interface ToastRequest {
  /** An `error` stays until dismissed. A `refusal` lost nothing, so it expires like the others. */
  tone: 'success' | 'info' | 'refusal' | 'error'
  message: string
  action?: { label: string; onPress: () => void }
}

interface ToastState {
  toasts: (ToastRequest & { id: number })[]
}

export const useToastStore = create<ToastState>(() => ({ toasts: [] }))

let nextToastId = 0

/** Queues a toast, replacing one that has the same message. */
export function showToast(request: ToastRequest): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => toast.message !== request.message),
      { ...request, id: nextToastId++ },
    ],
  }))
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }))
}

/** Shows `message` as an error if `operation`, which nothing awaits, rejects. */
export function showToastOnFailure(
  operation: Promise<unknown>,
  message: string,
  action?: ToastRequest['action'],
): void {
  operation.catch(() => showToast({ tone: 'error', message, action }))
}
