import type { ClientEventInput, ClientEventName, ClientEventOutput } from '../../core/contract'
import { ApiError } from '../../core/contract/errors'
import { getSocketUrl, type ReplyFrame, type ServerFrame } from '../../core/contract/wire'
import type { SocketClient, SocketConnection, SocketListener } from './socket-client'

const REPLY_TIMEOUT_MS = 10_000

function openConnection(
  url: string,
  timeoutMs: number,
  listener: SocketListener,
): SocketConnection {
  const socket = new WebSocket(url)
  const pendingReplies = new Map<number | null, (reply: ReplyFrame) => void>()
  const openTimer = setTimeout(handleFailure, timeoutMs)
  let lastId = 0

  function close(): void {
    clearTimeout(openTimer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    for (const [id, settle] of pendingReplies) settle({ id, error: { code: 'unavailable' } })
  }

  // A dead network raises no close event for minutes, so a timeout counts as one.
  function handleFailure(): void {
    if (!socket.onclose) return
    close()
    listener.onClose()
  }

  socket.onopen = () => {
    clearTimeout(openTimer)
    listener.onOpen()
  }
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(String(data)) as ServerFrame
    if ('event' in frame) listener.onEvent(frame)
    else pendingReplies.get(frame.id)?.(frame)
  }
  socket.onclose = socket.onerror = handleFailure

  return {
    close,
    async request<Name extends ClientEventName>(event: Name, data: ClientEventInput<Name>) {
      if (socket.readyState !== WebSocket.OPEN) throw new ApiError('unavailable')
      const id = ++lastId
      const replyTimer = setTimeout(handleFailure, timeoutMs)
      socket.send(JSON.stringify({ id, event, data }))
      const reply = await new Promise<ReplyFrame>((resolve) => pendingReplies.set(id, resolve))
      clearTimeout(replyTimer)
      pendingReplies.delete(id)
      if (reply.error) throw ApiError.fromBody(reply.error)
      return reply.data as ClientEventOutput<Name>
    },
  }
}

export function createWebSocketClient(
  serverUrl: string,
  timeoutMs = REPLY_TIMEOUT_MS,
): SocketClient {
  return { connect: (listener) => openConnection(getSocketUrl(serverUrl), timeoutMs, listener) }
}
