import type { Message } from '../../../core/contract/chat'
import { defineTopic } from '../kernel/bus'
import type { Context, ServerContext } from '../kernel/context'
import { encodeEvent, type Connection } from '../realtime/connection'
import { applyPendingErasures, loadHunters, toMessage } from './messages'
import type { MessageRow } from './tables'

/** Bounds the read that fills a gap. The app's own catch-up covers a larger one. */
const MAX_GAP_LENGTH = 200

export interface Delivery {
  message: Message
  /** The hunters who have blocked the sender. */
  blockerIds: string[]
}

interface PublicFeed {
  /** Every message committed after this resolves will reach `connection`. */
  subscribe(connection: Connection, roomId: string): Promise<void>
  reset: () => void
}

interface RoomCursor {
  /** The last sequence written to this process's sockets. Null while it has no subscriber. */
  sequence: number | null
  queue: Promise<unknown>
}

export const publicMessageTopic = defineTopic<Delivery>('chat.message')

export function getRoomChannel(roomId: string): string {
  return `room:${roomId}`
}

export async function prepareDelivery(context: Context, row: MessageRow): Promise<Delivery> {
  const findHunter = await loadHunters(context, [row.senderId])
  const [shownRow = row] = await applyPendingErasures(context, [row], findHunter)
  return {
    message: toMessage(shownRow, findHunter(row.senderId)),
    blockerIds: row.senderId ? await context.stores.blocks.listBlockerIds(row.senderId) : [],
  }
}

/**
 * Writes each public room's messages to this process's sockets once and in sequence. The bus can
 * reorder two commits, but a sequence is taken under the room's lock, so whatever precedes an
 * arrived message is already in the table.
 */
export function createPublicFeed(context: ServerContext): PublicFeed {
  const { hub, stores } = context
  const cursors = new Map<string, RoomCursor>()

  function runInOrder(roomId: string, task: (cursor: RoomCursor) => Promise<void>): Promise<void> {
    const cursor = cursors.get(roomId) ?? { sequence: null, queue: Promise.resolve() }
    const result = cursor.queue.then(() => task(cursor))
    cursor.queue = result.catch(() => {})
    cursors.set(roomId, cursor)
    return result
  }

  function broadcast(cursor: RoomCursor, { message, blockerIds }: Delivery): void {
    const frame = encodeEvent('message', message)
    const excludedIds = new Set(blockerIds)
    for (const connection of hub.getChannelConnections(getRoomChannel(message.roomId))) {
      if (excludedIds.size === 0 || !excludedIds.has(connection.userId)) connection.sendFrame(frame)
    }
    cursor.sequence = message.sequence
  }

  async function deliver(cursor: RoomCursor, delivery: Delivery): Promise<void> {
    const { roomId, sequence } = delivery.message
    if (hub.getChannelConnections(getRoomChannel(roomId)).size === 0) cursor.sequence = null
    if (cursor.sequence === null || sequence <= cursor.sequence) return
    if (sequence > cursor.sequence + 1) {
      const skippedRows = await stores.messages.listLatest({
        roomId,
        afterSequence: cursor.sequence,
        beforeSequence: sequence,
        limit: MAX_GAP_LENGTH,
      })
      for (const row of skippedRows) broadcast(cursor, await prepareDelivery(context, row))
    }
    broadcast(cursor, delivery)
  }

  context.subscribe(publicMessageTopic, (delivery) =>
    runInOrder(delivery.message.roomId, (cursor) => deliver(cursor, delivery)),
  )

  return {
    subscribe: (connection, roomId) =>
      runInOrder(roomId, async (cursor) => {
        cursor.sequence ??= await stores.rooms.getLastSequence(roomId)
        hub.join(connection, getRoomChannel(roomId))
      }),
    reset: () => cursors.clear(),
  }
}
