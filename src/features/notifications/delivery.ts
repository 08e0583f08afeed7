import { create } from 'zustand'

import type { AddressedNotification, NotificationLink } from '../../../core/contract/notification'
import { getServices } from '../../services'
import { getUserId } from '../account/session-store'
import { showToast } from '../feedback/toasts'
import { tryRecordEvent } from './history'
import { logFailure } from './log-failure'
import { getPermissionStatus, useNotificationSettingsStore } from './settings-store'

/** A tapped notification, held until the navigator has mounted and opened it. */
export const useOpenedNotificationStore = create<{ link: NotificationLink | null }>(() => ({
  link: null,
}))

function isForCurrentHunter({ recipientId }: NotificationLink): boolean {
  return recipientId === getUserId()
}

export function openNotification(link: NotificationLink): void {
  if (isForCurrentHunter(link) && tryRecordEvent('opened', link.id)) {
    useOpenedNotificationStore.setState({ link })
  }
}

export function clearOpenedNotification(): void {
  useOpenedNotificationStore.setState({ link: null })
}

/** The one path for notifications, whether they come from the socket or from the push service. */
export function receiveNotification(notification: AddressedNotification): void {
  if (!isForCurrentHunter(notification) || !tryRecordEvent('received', notification.id)) return
  const settings = useNotificationSettingsStore.getState()
  const permissionStatus = getPermissionStatus(settings)
  if (settings.mutedKinds.includes(notification.kind) || permissionStatus === 'denied') return

  const { appState, notifier } = getServices()
  if (!appState.isForeground()) {
    if (permissionStatus === 'granted') notifier.display(notification).catch(logFailure)
  } else if (notification.kind === 'partyInvite') {
    // A party is waiting, so a badge alone is too easy to miss.
    showToast({
      tone: 'info',
      message: notification.title,
      action: { label: 'View', onPress: () => openNotification(notification) },
    })
  }
}
