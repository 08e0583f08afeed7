import { storedNotificationHistory } from '../../storage/notifications'
import { logFailure } from './log-failure'

const MAX_HISTORY_LENGTH = 300

let eventKeys: string[] = []

/** The history is stored because a delayed push can repeat a socket event after a restart. */
export async function loadNotificationHistory(): Promise<void> {
  eventKeys = (await storedNotificationHistory.read()) ?? []
}

/** False when this event has been recorded for the notification before. */
export function tryRecordEvent(event: 'received' | 'opened', notificationId: string): boolean {
  const eventKey = `${event}:${notificationId}`
  if (eventKeys.includes(eventKey)) return false
  eventKeys = [...eventKeys, eventKey].slice(-MAX_HISTORY_LENGTH)
  storedNotificationHistory.write(eventKeys).catch(logFailure)
  return true
}
