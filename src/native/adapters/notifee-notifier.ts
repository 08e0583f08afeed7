import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native'
import type { Event, Notification } from '@notifee/react-native'
import escapeHtml from 'escape-html'
import { Linking, Platform } from 'react-native'

import {
  getThreadId,
  NOTIFICATION_KIND_NAMES,
  notificationLinkSchema,
  type AddressedNotification,
  type NotificationLink,
} from '../../../core/contract/notification'
import type { Notifier } from '../ports'

/** The drawable that `plugins/with-notifications.js` adds. */
const ANDROID_ICON_NAME = 'ic_notification'

/** Notifee parses titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text
}

async function displayNotification(notification: AddressedNotification): Promise<void> {
  const { title, body, ...link } = notification
  // Creating a channel again keeps the hunter's own settings for it. On iOS it does nothing.
  await notifee.createChannel({
    id: link.kind,
    name: NOTIFICATION_KIND_NAMES[link.kind],
    importance: link.kind === 'friendRequest' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: 'default',
  })
  await notifee.displayNotification({
    id: getThreadId(link),
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects null among the values of `data`.
    data: { link: JSON.stringify(link) },
    // Without a press action, a tap does not open the app on Android.
    android: { channelId: link.kind, smallIcon: ANDROID_ICON_NAME, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  })
}

/** Call it while the bundle loads: Android can start the app only to deliver a background event. */
export function createNotifeeNotifier(): Notifier {
  const pendingLinks: NotificationLink[] = []
  let openListener: ((link: NotificationLink) => void) | null = null

  function reportPress(notification: Notification | undefined): void {
    const linkJson = notification?.data?.link
    if (typeof linkJson !== 'string') return
    const link = notificationLinkSchema.validateSync(JSON.parse(linkJson))
    if (openListener) openListener(link)
    else pendingLinks.push(link)
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification)
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(async (event) => handleEvent(event))

  return {
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings()
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    },
    async requestPermission() {
      await notifee.requestPermission()
    },
    // Notifee's own method does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    display: displayNotification,
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    onOpen(listener) {
      openListener = listener
      for (const link of pendingLinks.splice(0)) listener(link)
      notifee
        .getInitialNotification()
        .then((initial) => reportPress(initial?.notification))
        .catch((error: unknown) => console.warn('Reading the launch notification failed', error))
      return () => {
        openListener = null
      }
    },
  }
}
