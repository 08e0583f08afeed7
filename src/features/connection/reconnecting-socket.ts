import { ApiError } from '../../../core/contract/errors'
import type { EventFrame } from '../../../core/contract/wire'
import type { SocketClient, SocketConnection } from '../../api/socket-client'

export const HEARTBEAT_INTERVAL_MS = 20_000
const FIRST_RETRY_DELAY_MS = 500
const MAX_RETRY_DELAY_MS = 15_000

interface ReconnectingSocketOptions {
  client: SocketClient
  token: string
  onOnline(serverTime: number): void
  onOffline(): void
  onAuthFailure(error: unknown): void
  onEvent: (frame: EventFrame) => void
}

export interface ReconnectingSocket {
  /** Rejects with `unavailable` unless the socket is authenticated. */
  request: SocketConnection['request']
  /** Replaces any current socket at once, and resets the backoff. */
  connect(): void
  /** Closes the socket and stops retrying. */
  disconnect(): void
}

/** Exponential backoff, jittered so that clients do not all reconnect at once after a restart. */
export function getRetryDelayMs(failureCount: number, random = Math.random()): number {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount)
  return (ceilingMs * (1 + random)) / 2
}

export function createReconnectingSocket(options: ReconnectingSocketOptions): ReconnectingSocket {
  let connection: SocketConnection | null = null
  let isAuthenticated = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined

  function disconnect(): void {
    clearTimeout(retryTimer)
    clearInterval(heartbeatTimer)
    connection?.close()
    connection = null
    isAuthenticated = false
  }

  function scheduleRetry(): void {
    disconnect()
    retryTimer = setTimeout(openConnection, getRetryDelayMs(failureCount++))
    options.onOffline()
  }

  function authenticate(opened: SocketConnection): void {
    const handleFailure = (): void => {
      if (connection === opened) scheduleRetry()
    }
    opened.request('auth', { token: options.token }).then(
      ({ serverTime }) => {
        if (connection !== opened) return
        isAuthenticated = true
        failureCount = 0
        heartbeatTimer = setInterval(
          () => void opened.request('ping', {}).catch(handleFailure),
          HEARTBEAT_INTERVAL_MS,
        )
        options.onOnline(serverTime)
      },
      (error: unknown) => {
        handleFailure()
        options.onAuthFailure(error)
      },
    )
  }

  function openConnection(): void {
    const opened = options.client.connect({
      onOpen: () => authenticate(opened),
      onEvent: options.onEvent,
      onClose: scheduleRetry,
    })
    connection = opened
  }

  return {
    async request(event, data) {
      if (!connection || !isAuthenticated) throw new ApiError('unavailable')
      return connection.request(event, data)
    },
    connect() {
      disconnect()
      failureCount = 0
      openConnection()
    },
    disconnect,
  }
}
