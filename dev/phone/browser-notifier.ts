import { create } from 'zustand'

import {
  getThreadId,
  notificationLinkSchema,
  type AddressedNotification,
  type NotificationLink,
} from '../../core/contract/notification'
import type { Notifier } from '../../src/native/ports'
import { usePhoneConditions } from './conditions'
import { readPageSetting } from './page-settings'

interface TrayState {
  displayed: AddressedNotification[]
  lastPressed: NotificationLink | null
}

export const useNotificationTray = create<TrayState>(() => ({ displayed: [], lastPressed: null }))

export function dismissThread(notification: AddressedNotification): void {
  useNotificationTray.setState(({ displayed }) => ({
    displayed: displayed.filter((other) => getThreadId(other) !== getThreadId(notification)),
  }))
}

export function pressNotification(notification: AddressedNotification): void {
  dismissThread(notification)
  usePhoneConditions.setState({ isBackground: false })
  useNotificationTray.setState({ lastPressed: notification })
}

/**
 * Shows notifications as banners over the page. Permission starts as granted, unless the page
 * setting `notifications` is `prompt` (granted on request) or `denied` (until system settings are
 * opened). The setting `launchedBy` holds, as JSON, a notification whose tap launched the app.
 */
export function createBrowserNotifier(): Notifier {
  let permission = readPageSetting('notifications') ?? 'granted'
  const launchJson = readPageSetting('launchedBy')
  return {
    hasPermission: async () => permission === 'granted',
    async requestPermission() {
      if (permission === 'prompt') permission = 'granted'
    },
    async openSystemSettings() {
      usePhoneConditions.setState({ isBackground: true })
      permission = 'granted'
      usePhoneConditions.setState({ isBackground: false })
    },
    async display(notification) {
      dismissThread(notification)
      useNotificationTray.setState(({ displayed }) => ({ displayed: [notification, ...displayed] }))
    },
    dismissAll: async () => useNotificationTray.setState({ displayed: [] }),
    onOpen(listener) {
      if (launchJson) listener(notificationLinkSchema.validateSync(JSON.parse(launchJson)))
      return useNotificationTray.subscribe(({ lastPressed }, previous) => {
        if (lastPressed && lastPressed !== previous.lastPressed) listener(lastPressed)
      })
    },
  }
}
