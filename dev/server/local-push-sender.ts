import type { AddressedNotification } from '../../core/contract/notification'
import type { PushSender } from '../../server/src/kernel/ports'

export interface LocalPushSender extends PushSender {
  /** Removes and returns what is queued for `pushToken`, oldest first. */
  takeQueued(pushToken: string): AddressedNotification[]
}

/** Queues pushes in memory, where the phone's local push service polls for them. */
export function createLocalPushSender(): LocalPushSender {
  const queues = new Map<string, AddressedNotification[]>()
  return {
    async send(pushToken, notification) {
      queues.set(pushToken, [...(queues.get(pushToken) ?? []), notification])
    },
    takeQueued(pushToken) {
      const queue = queues.get(pushToken) ?? []
      queues.delete(pushToken)
      return queue
    },
  }
}
