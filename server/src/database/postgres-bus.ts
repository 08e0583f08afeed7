import { randomUUID } from 'node:crypto'
import { setImmediate as waitForNextTurn } from 'node:timers/promises'
import { Client } from 'pg'

import type { Bus, BusListener, BusMessage } from '../kernel/bus'
import { CONNECT_TIMEOUT_MS } from './connect'
import { createNoticeDecoder, encodeNotices, type Batch } from './notices'

export const BUS_CHANNEL = 'whetstone_bus'
const HEARTBEAT_INTERVAL_MS = 1_000
const MAX_MISSED_HEARTBEATS = 4

/**
 * Carries messages between processes with LISTEN/NOTIFY. They are sent after their transaction, in
 * batches, because commits that notify queue behind one lock. A message can therefore be lost: to
 * a dropped connection, or with a process that dies just after a commit. Sequence numbers and
 * heartbeats detect both, and report them through `onGap`.
 */
export function createPostgresBus(
  databaseUrl: string,
  heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS,
): Bus {
  const senderId = randomUUID()
  const peers = new Map<string, { sequence: number; missedHeartbeats: number }>()
  let listener: BusListener
  let client: Client | null = null
  let pendingMessages: BusMessage[] = []
  let sequence = 0
  let lastFlush = Promise.resolve()
  let isFlushScheduled = false
  let hasFlushFailed = false
  let isClosed = false
  let heartbeatTimer: NodeJS.Timeout | undefined

  function receiveBatch(batch: Batch): void {
    const peer = peers.get(batch.senderId)
    if (batch.isFinal) peers.delete(batch.senderId)
    else peers.set(batch.senderId, { sequence: batch.sequence, missedHeartbeats: 0 })
    if (batch.followsFailure || (peer && batch.sequence !== peer.sequence + 1)) listener.onGap()
    for (const message of batch.messages) listener.onMessage(message)
    // Answering a new peer at once lets it notice if this process dies before its next heartbeat.
    if (!peer) scheduleFlush()
  }

  function dropConnection(connection: Client, error: unknown): void {
    if (client === connection) {
      client = null
      listener.onError(error)
    }
    void connection.end()
  }

  async function connect(): Promise<void> {
    const connection = new Client({
      connectionString: databaseUrl,
      application_name: BUS_CHANNEL,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    })
    const decodeNotice = createNoticeDecoder()
    connection.on('error', (error) => dropConnection(connection, error))
    connection.on('notification', ({ payload }) => {
      if (!payload || payload.startsWith(senderId)) return
      try {
        const batch = decodeNotice(payload)
        if (batch) receiveBatch(batch)
      } catch (error) {
        dropConnection(connection, error)
      }
    })
    try {
      await connection.connect()
      await connection.query(`set synchronous_commit = off; listen ${BUS_CHANNEL}`)
    } catch (error) {
      dropConnection(connection, error)
      throw error
    }
    client = connection
  }

  async function flush(): Promise<void> {
    if (!client && !isClosed) await connect().then(listener.onGap, listener.onError)
    isFlushScheduled = false
    const batch = {
      senderId,
      sequence: ++sequence,
      followsFailure: hasFlushFailed,
      isFinal: isClosed,
      messages: pendingMessages,
    }
    pendingMessages = []
    const connection = client
    await connection
      ?.query({
        name: 'notify',
        text: `select pg_notify('${BUS_CHANNEL}', notice) from unnest($1::text[]) as notice`,
        values: [encodeNotices(batch)],
      })
      .catch((error: unknown) => dropConnection(connection, error))
    hasFlushFailed = client === null
  }

  function scheduleFlush(): void {
    if (isFlushScheduled || isClosed) return
    isFlushScheduled = true
    lastFlush = lastFlush.then(() => waitForNextTurn()).then(flush)
  }

  function sendHeartbeat(): void {
    scheduleFlush()
    for (const [peerId, peer] of peers) {
      if (++peer.missedHeartbeats <= MAX_MISSED_HEARTBEATS) continue
      peers.delete(peerId)
      if (client) listener.onGap()
    }
  }

  return {
    async start(busListener) {
      listener = busListener
      await connect()
      await flush()
      heartbeatTimer = setInterval(sendHeartbeat, heartbeatIntervalMs)
    },
    publish(message) {
      pendingMessages.push(message)
      scheduleFlush()
      listener.onMessage(message)
    },
    async close() {
      scheduleFlush()
      isClosed = true
      clearInterval(heartbeatTimer)
      await lastFlush
      await client?.end()
    },
  }
}
