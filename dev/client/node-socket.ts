import { EventEmitter, once } from 'node:events'
import { WebSocket } from 'ws'

import type {
  ClientEventInput,
  ClientEventName,
  ClientEventOutput,
  ServerEventName,
  ServerEvents,
} from '../../core/contract'
import { ApiError } from '../../core/contract/errors'
import {
  getSocketUrl,
  type EventFrame,
  type ReplyFrame,
  type ServerFrame,
} from '../../core/contract/wire'

export interface NodeSocket {
  webSocket: WebSocket
  /** Resolves with the close code. */
  closed: Promise<number>
  request<Name extends ClientEventName>(
    event: Name,
    data?: ClientEventInput<Name>,
  ): Promise<ClientEventOutput<Name>>
  on<Name extends ServerEventName>(event: Name, listener: (data: ServerEvents[Name]) => void): void
  close(): Promise<void>
}

/** A Node client for the socket that never reconnects. Without a token it skips `auth`. */
export async function connectNodeSocket(
  serverUrl: string,
  token?: string,
  onEvent?: (frame: EventFrame) => void,
): Promise<NodeSocket> {
  const webSocket = new WebSocket(getSocketUrl(serverUrl))
  const emitter = new EventEmitter()
  const pendingReplies = new Map<number | null, (reply: ReplyFrame) => void>()
  let lastId = 0

  webSocket.on('message', (bytes: Buffer) => {
    const frame = JSON.parse(bytes.toString()) as ServerFrame
    if (!('event' in frame)) return pendingReplies.get(frame.id)?.(frame)
    onEvent?.(frame)
    emitter.emit(frame.event, frame.data)
  })
  // A 'close' event follows every error.
  webSocket.on('error', () => {})
  webSocket.on('close', () => {
    for (const [id, settle] of pendingReplies) settle({ id, error: { code: 'unavailable' } })
  })

  const socket: NodeSocket = {
    webSocket,
    closed: new Promise((resolve) => webSocket.on('close', resolve)),
    async request<Name extends ClientEventName>(event: Name, data?: ClientEventInput<Name>) {
      if (webSocket.readyState !== WebSocket.OPEN) throw new ApiError('unavailable')
      const id = ++lastId
      webSocket.send(JSON.stringify({ id, event, data }))
      const reply = await new Promise<ReplyFrame>((resolve) => pendingReplies.set(id, resolve))
      pendingReplies.delete(id)
      if (reply.error) throw ApiError.fromBody(reply.error)
      return reply.data as ClientEventOutput<Name>
    },
    on: (event, listener) => void emitter.on(event, listener),
    async close() {
      webSocket.close()
      await socket.closed
    },
  }
  await once(webSocket, 'open')
  if (token) await socket.request('auth', { token })
  return socket
}
