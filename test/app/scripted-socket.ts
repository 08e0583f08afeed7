import { ApiError } from '../../core/contract/errors'

/**
 * A `SocketClient` without a network. After each `auth` it replays `script`, a list of
 * `{ event, data, delayMs }`. `replies` maps a client event to the function that answers it.
 */
export function createScriptedSocket({ script = [], replies = {} } = {}) {
  const socket = {
    isReachable: true,
    connectCount: 0,
    requests: [],
    replies: { auth: () => ({ serverTime: Date.now() }), ...replies },
    listener: null,

    drop() {
      const { listener } = socket
      socket.listener = null
      listener?.onClose()
    },

    connect(listener) {
      const isOpen = () => socket.listener === listener
      const schedule = (task, delayMs = 0) => setTimeout(() => isOpen() && task(), delayMs)
      socket.listener = listener
      socket.connectCount++
      schedule(() => (socket.isReachable ? listener.onOpen() : socket.drop()))
      return {
        async request(event, data) {
          if (!isOpen()) throw new ApiError('unavailable')
          socket.requests.push({ event, data })
          const reply = await socket.replies[event]?.(data)
          if (event === 'auth') {
            for (const { delayMs, ...frame } of script)
              schedule(() => listener.onEvent(frame), delayMs)
          }
          return reply
        },
        close() {
          if (isOpen()) socket.listener = null
        },
      }
    },
  }
  return socket
}
