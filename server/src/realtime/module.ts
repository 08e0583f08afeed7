import { DAY_MS } from '../../../core/common/time'
import type { ServerContext } from '../kernel/context'
import type { AnyModule } from '../kernel/module'
import { encodeEvent } from './connection'
import { channelFrameTopic, disconnectTopic, hunterFrameTopic } from './events'
import { encodeFrame } from './frame-writer'

/** A connected hunter's `lastSeenAt` is at most this old. */
export const PRESENCE_REFRESH_MS = 10_000
const PRESENCE_RETENTION_MS = 7 * DAY_MS

function deliverBusMessages({ hub, subscribe }: ServerContext): void {
  subscribe(hunterFrameTopic, ({ userIds, frame }) => {
    const bytes = encodeFrame(frame)
    for (const userId of userIds) {
      for (const connection of hub.getHunterConnections(userId)) connection.sendFrame(bytes)
    }
  })
  subscribe(channelFrameTopic, ({ channel, frame, exceptUserIds }) => {
    const bytes = encodeFrame(frame)
    const excludedIds = new Set(exceptUserIds)
    for (const connection of hub.getChannelConnections(channel)) {
      if (!excludedIds.has(connection.userId)) connection.sendFrame(bytes)
    }
  })
  subscribe(disconnectTopic, ({ userId, sessionId }) => {
    for (const connection of hub.getHunterConnections(userId)) {
      if (sessionId === undefined || connection.sessionId === sessionId) connection.endSession()
    }
  })
}

export async function refreshPresence({ hub, stores, clock }: ServerContext): Promise<void> {
  const userIds = hub.listUserIds()
  if (userIds.length > 0) await stores.presence.markSeen(userIds, clock.now())
}

async function closeEndedSessions({ hub, stores, clock }: ServerContext): Promise<void> {
  const connections = hub.listConnections()
  const sessionIds = connections.map((connection) => connection.sessionId)
  const activeIds = new Set(await stores.sessions.filterActiveIds(sessionIds, clock.now()))
  for (const connection of connections) {
    if (!activeIds.has(connection.sessionId)) connection.endSession()
  }
}

export function createRealtimeModule(context: ServerContext): AnyModule {
  const { hub, stores, clock } = context
  deliverBusMessages(context)
  return {
    routes: {},
    clientEvents: { ping: () => {} },
    onConnect: ({ userId }) => stores.presence.markSeen([userId], clock.now()),
    onDisconnect: ({ userId }) => stores.presence.markSeen([userId], clock.now()),
    async onBusGap() {
      // A lost message may have been a ban or a sign-out, so every session is checked again.
      const frame = encodeEvent('resync', null)
      for (const connection of hub.listConnections()) {
        hub.leaveAll(connection)
        connection.sendFrame(frame)
      }
      await closeEndedSessions(context)
    },
    async purge() {
      await closeEndedSessions(context)
      await stores.presence.deleteSeenBefore(clock.now() - PRESENCE_RETENTION_MS)
    },
  }
}
