import { parseRoomId } from '../../../core/chat/room-id'
import type { Message } from '../../../core/contract/chat'
import type { Unsubscribe } from '../../native/ports'
import { getServices } from '../../services'
import { getUserId, useSessionStore } from '../account/session-store'
import { onServerEvent } from '../connection'
import { openNotification, receiveNotification } from './delivery'
import { loadNotificationHistory } from './history'
import { logFailure } from './log-failure'
import { startPushRegistration } from './push-registration'
import {
  loadNotificationSettings,
  refreshPermission,
  requestPermissionOnce,
} from './settings-store'

function requestPermissionAfterDirectMessage({ roomId, sender }: Message): void {
  const isOwn = sender !== null && sender.id === getUserId()
  if (isOwn && parseRoomId(roomId)?.kind === 'dm') requestPermissionOnce().catch(logFailure)
}

function dismissNotifications(): void {
  getServices().notifier.dismissAll().catch(logFailure)
}

function handleAppState(isForeground: boolean): void {
  if (!isForeground) return
  // The hunter may be returning from the system's settings.
  refreshPermission().catch(logFailure)
  dismissNotifications()
}

/** Runs after the session has been restored, because a launching tap is checked against it. */
export async function startNotifications(): Promise<Unsubscribe> {
  const { appState, isPhysicalDevice, notifier, push } = getServices()
  await Promise.all([loadNotificationSettings(), loadNotificationHistory()])
  await refreshPermission().catch(logFailure)
  if (appState.isForeground()) dismissNotifications()

  const subscriptions = [
    onServerEvent('notification', receiveNotification),
    onServerEvent('message', requestPermissionAfterDirectMessage),
    notifier.onOpen(openNotification),
    appState.subscribe(handleAppState),
    useSessionStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) dismissNotifications()
    }),
  ]
  if (push) subscriptions.push(push.onReceive(receiveNotification), push.onOpen(openNotification))
  if (push && isPhysicalDevice) subscriptions.push(...startPushRegistration(push))
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
