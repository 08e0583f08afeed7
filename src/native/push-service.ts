import type { AddressedNotification } from '../../core/contract/notification'
import type { Unsubscribe } from './ports'

/** A remote push channel. It only transports notifications; the app decides which to display. */
export interface PushService {
  /** Resolves to the token that the server's `PushSender` addresses this phone by. */
  register(): Promise<string>
  onReceive(listener: (notification: AddressedNotification) => void): Unsubscribe
  /** Reports a tap on a push that the system displayed, including one that launched the app. */
  onOpen(listener: (notification: AddressedNotification) => void): Unsubscribe
}
