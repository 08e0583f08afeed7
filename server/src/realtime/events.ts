import type { ServerEventName, ServerEvents } from '../../../core/contract'
import { defineTopic, type BusMessage, type Topic } from '../kernel/bus'

/** Reaches sockets and subscribers on every process. */
export interface Events {
  sendToHunters<Name extends ServerEventName>(
    userIds: readonly string[],
    event: Name,
    data: ServerEvents[Name],
  ): void
  sendToChannel<Name extends ServerEventName>(
    channel: string,
    event: Name,
    data: ServerEvents[Name],
    exceptUserIds?: readonly string[],
  ): void
  /** Closes the sockets of one session, or all of the hunter's. */
  disconnectHunter(userId: string, sessionId?: string): void
  /** `payload` must survive JSON. */
  publish<Payload>(topic: Topic<Payload>, payload: NoInfer<Payload>): void
}

export const hunterFrameTopic = defineTopic<{ userIds: readonly string[]; frame: string }>(
  'hunter.frame',
)
export const channelFrameTopic = defineTopic<{
  channel: string
  frame: string
  exceptUserIds?: readonly string[]
}>('channel.frame')
export const disconnectTopic = defineTopic<{ userId: string; sessionId?: string }>(
  'hunter.disconnect',
)

export function createEvents(publishMessage: (message: BusMessage) => void): Events {
  const publish: Events['publish'] = (topic, payload) =>
    publishMessage({ topic: topic.name, payload })
  return {
    publish,
    sendToHunters(userIds, event, data) {
      if (userIds.length === 0) return
      publish(hunterFrameTopic, {
        userIds: [...new Set(userIds)],
        frame: JSON.stringify({ event, data }),
      })
    },
    sendToChannel(channel, event, data, exceptUserIds) {
      publish(channelFrameTopic, { channel, frame: JSON.stringify({ event, data }), exceptUserIds })
    },
    disconnectHunter: (userId, sessionId) => publish(disconnectTopic, { userId, sessionId }),
  }
}
