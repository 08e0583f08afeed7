import type { AppNotification } from '../../../core/contract/notification'
import type { ServerContext } from '../kernel/context'

/**
 * Sends to the hunter's sockets and to each of their push tokens. An open socket does not prove that
 * its app is running, so both are used, and the app discards the second copy.
 */
export async function deliverNotification(
  { events, stores, clock, pushSender }: ServerContext,
  recipientId: string,
  content: AppNotification,
): Promise<void> {
  const notification = { ...content, recipientId }
  events.sendToHunters([recipientId], 'notification', notification)
  if (!pushSender) return
  const pushTokens = await stores.sessions.listPushTokens(recipientId, clock.now())
  await Promise.all(pushTokens.map((pushToken) => pushSender.send(pushToken, notification)))
}
