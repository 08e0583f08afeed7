import type { Unsubscribe } from '../../native/ports'
import type { PushService } from '../../native/push-service'
import { callApi, onConnected, useConnectionStore } from '../connection'
import { logFailure } from './log-failure'
import { useNotificationSettingsStore } from './settings-store'

async function sendPushToken(push: PushService): Promise<void> {
  const { hasPermission } = useNotificationSettingsStore.getState()
  await callApi('setPushToken', { pushToken: hasPermission ? await push.register() : null })
}

/** Each connection sends the token again, which covers a new session, a new token and a failure. */
export function startPushRegistration(push: PushService): Unsubscribe[] {
  const syncToken = (): void => void sendPushToken(push).catch(logFailure)
  return [
    onConnected(syncToken),
    useNotificationSettingsStore.subscribe(({ hasPermission }, previous) => {
      const isOnline = useConnectionStore.getState().status === 'online'
      if (isOnline && hasPermission !== previous.hasPermission) syncToken()
    }),
  ]
}
