import { randomUUID } from 'expo-crypto'

import type { AddressedNotification } from '../../core/contract/notification'
import type { Unsubscribe } from '../../src/native/ports'
import type { PushService } from '../../src/native/push-service'
import { takePushes } from '../panel/panel-api'
import { usePhoneConditions } from './conditions'

type PushEvent = 'receive' | 'open'
type PushListener = (notification: AddressedNotification) => void

const POLL_INTERVAL_MS = 1_000
const pushToken = `local-${randomUUID()}`
const listeners: Record<PushEvent, Set<PushListener>> = { receive: new Set(), open: new Set() }

function addListener(event: PushEvent, listener: PushListener): Unsubscribe {
  listeners[event].add(listener)
  return () => void listeners[event].delete(listener)
}

function raisePushEvent(event: PushEvent, notification: AddressedNotification): void {
  for (const listener of listeners[event]) listener(notification)
}

export const localPushService: PushService = {
  register: async () => pushToken,
  onReceive: (listener) => addListener('receive', listener),
  onOpen: (listener) => addListener('open', listener),
}

/** Raises what the dev server's push sender has queued for this phone. */
export function pollForPushes(): void {
  async function raiseQueuedPushes(): Promise<void> {
    if (usePhoneConditions.getState().isOffline) return
    // The dev server may be restarting; the next poll tries again.
    const notifications = await takePushes(pushToken).catch(() => [])
    for (const notification of notifications) raisePushEvent('receive', notification)
  }
  setInterval(() => void raiseQueuedPushes(), POLL_INTERVAL_MS)
}

/** Lets a browser test raise a push by dispatching a `push-trigger` event on the window. */
export function listenForPushTriggers(): void {
  window.addEventListener('push-trigger', (trigger) => {
    const { detail } = trigger as CustomEvent<{
      event: PushEvent
      notification: AddressedNotification
    }>
    raisePushEvent(detail.event, detail.notification)
  })
}
