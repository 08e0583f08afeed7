import { ApiError, hasErrorCode } from '../../../core/contract/errors'
import type { SocketConnection } from '../../api/socket-client'
import type { Unsubscribe } from '../../native/ports'
import { getServices } from '../../services'
import { useSessionStore } from '../account/session-store'
import { handleSessionRefusal } from './call-api'
import { useConnectionStore } from './connection-store'
import { queryClient, reloadQueries } from './queries'
import { createReconnectingSocket, type ReconnectingSocket } from './reconnecting-socket'
import { dispatchServerEvent, onServerEvent } from './server-events'

let socket: ReconnectingSocket | null = null

/** Resolves with the acknowledgment. Rejects with `unavailable` while offline: nothing is queued. */
export const sendClientEvent: SocketConnection['request'] = async (event, data) => {
  if (!socket) throw new ApiError('unavailable')
  return socket.request(event, data)
}

function beginEpoch(): void {
  useConnectionStore.setState(({ epoch }) => ({ status: 'online', epoch: epoch + 1 }))
  void reloadQueries()
}

function createSessionSocket(token: string): ReconnectingSocket {
  return createReconnectingSocket({
    client: getServices().socket,
    token,
    onEvent: dispatchServerEvent,
    onOnline(serverTime) {
      useConnectionStore.setState({ clockOffsetMs: serverTime - Date.now() })
      beginEpoch()
    },
    onOffline: () => useConnectionStore.setState({ status: 'offline' }),
    onAuthFailure(error) {
      if (hasErrorCode(error, 'banned') && token === useSessionStore.getState().token) {
        // The next return to the foreground tries again, and so finds a ban that has been lifted.
        socket?.disconnect()
        useConnectionStore.setState({ status: 'banned' })
      }
      void handleSessionRefusal(error, token)
    },
  })
}

/** Keeps one socket open while a hunter is signed in and the phone has a network. */
export function startConnection(): Unsubscribe {
  const { network, appState } = getServices()
  let hasNetwork = true

  function reconnect(): void {
    if (!socket) return useConnectionStore.setState({ status: 'signedOut' })
    if (hasNetwork) socket.connect()
    else socket.disconnect()
    useConnectionStore.setState(({ status }) => ({
      status: hasNetwork && status !== 'offline' ? 'connecting' : 'offline',
    }))
  }

  function replaceSocket(token: string | null): void {
    socket?.disconnect()
    socket = token ? createSessionSocket(token) : null
    queryClient.clear()
    reconnect()
  }

  replaceSocket(useSessionStore.getState().token)
  const subscriptions = [
    onServerEvent('resync', beginEpoch),
    useSessionStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) replaceSocket(token)
    }),
    network.subscribe((isConnected) => {
      if (isConnected === hasNetwork) return
      hasNetwork = isConnected
      reconnect()
    }),
    // A socket that sat in a suspended app can be dead without having closed.
    appState.subscribe((isForeground) => {
      if (isForeground) reconnect()
    }),
  ]
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe()
    replaceSocket(null)
  }
}
