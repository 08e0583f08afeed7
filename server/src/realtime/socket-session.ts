import {
  clientEvents,
  type ClientEventInput,
  type ClientEventName,
  type ClientEventOutput,
} from '../../../core/contract'
import { SESSION_ENDED_CLOSE_CODE } from '../../../core/contract/common'
import { ApiError, hasErrorCode } from '../../../core/contract/errors'
import type { ClientFrame, ReplyFrame } from '../../../core/contract/wire'
import { assertNotBanned } from '../accounts/hunters'
import { authenticate } from '../accounts/sessions'
import type { ServerContext } from '../kernel/context'
import { callHooks, type SocketRequest } from '../kernel/module'
import { parseInput } from '../kernel/parse-input'
import { toApiError } from '../kernel/to-api-error'
import { Connection } from './connection'
import { encodeFrame, writeFrame, type Transport } from './frame-writer'

const MAX_QUEUED_FRAMES = 100
export const MAX_FRAMES_PER_HEARTBEAT = 600
export const MAX_SOCKETS_PER_HUNTER = 20
const TRY_AGAIN_LATER_CLOSE_CODE = 1013

export type SocketHandler = (request: SocketRequest<unknown>) => unknown
type SocketHandlers = ReadonlyMap<string, SocketHandler>

function parseFrame(bytes: Buffer): ClientFrame {
  try {
    const { id, event, data } = JSON.parse(bytes.toString()) as Record<string, unknown>
    if (typeof id === 'number' && typeof event === 'string') return { id, event, data }
  } catch {
    // Text that is not a JSON object gets the same refusal as an object of the wrong shape.
  }
  throw new ApiError('invalid_request')
}

/** Serves one socket from `auth` to close, handling its frames one at a time and in order. */
export class SocketSession {
  private readonly transport: Transport
  private readonly context: ServerContext
  private readonly handlers: SocketHandlers
  private connection: Connection | null = null
  private queue = Promise.resolve()
  private queuedFrameCount = 0
  private recentFrameCount = 0
  private isResponsive = true

  constructor(transport: Transport, context: ServerContext, handlers: SocketHandlers) {
    const { socket } = transport
    this.transport = transport
    this.context = context
    this.handlers = handlers
    socket.on('message', (bytes: Buffer) => this.enqueueFrame(bytes))
    socket.on('pong', () => (this.isResponsive = this.connection !== null))
    // ws closes the socket itself after a protocol error such as an oversized frame.
    socket.on('error', () => {})
  }

  /** Drops the socket unless it has authenticated and has answered the previous ping. */
  checkHeartbeat(): void {
    if (!this.isResponsive) return this.transport.socket.terminate()
    this.isResponsive = false
    this.recentFrameCount = 0
    this.transport.socket.ping()
  }

  async handleClose(): Promise<void> {
    await this.queue
    const { connection, context } = this
    if (!connection) return
    context.hub.remove(connection)
    await callHooks(context.modules, (module) => module.onDisconnect?.(connection))
  }

  private enqueueFrame(bytes: Buffer): void {
    const { socket } = this.transport
    if (this.queuedFrameCount === MAX_QUEUED_FRAMES) return socket.close(TRY_AGAIN_LATER_CLOSE_CODE)
    this.queuedFrameCount++
    this.queue = this.queue.then(async () => {
      if (socket.readyState === socket.OPEN) await this.handleFrame(bytes)
      this.queuedFrameCount--
    })
  }

  private async handleFrame(bytes: Buffer): Promise<void> {
    let id: number | null = null
    try {
      const frame = parseFrame(bytes)
      id = frame.id
      if (++this.recentFrameCount > MAX_FRAMES_PER_HEARTBEAT) throw new ApiError('rate_limited')
      const data = await (this.connection
        ? this.dispatch(frame, this.connection)
        : this.openConnection(frame))
      this.reply({ id, data })
    } catch (error) {
      this.reply({ id, error: toApiError(error, this.context.log).toBody() })
      if (this.connection) return
      const isRefused = hasErrorCode(error, 'unauthorized', 'banned')
      this.transport.socket.close(isRefused ? SESSION_ENDED_CLOSE_CODE : TRY_AGAIN_LATER_CLOSE_CODE)
    }
  }

  private dispatch({ event, data }: ClientFrame, connection: Connection): unknown {
    const handler = this.handlers.get(event)
    if (!handler) throw new ApiError('invalid_request', { field: 'event' })
    return handler({ input: parseInput(clientEvents[event as ClientEventName], data), connection })
  }

  private async openConnection({ event, data }: ClientFrame): Promise<ClientEventOutput<'auth'>> {
    if (event !== 'auth') throw new ApiError('unauthorized')
    const { token } = parseInput(clientEvents.auth, data) as ClientEventInput<'auth'>
    const { hunter, sessionId } = await authenticate(this.context, token)
    assertNotBanned(hunter)
    if (this.context.hub.getHunterConnections(hunter.id).size >= MAX_SOCKETS_PER_HUNTER) {
      throw new ApiError('rate_limited')
    }
    const connection = new Connection(this.transport, hunter.id, sessionId)
    this.connection = connection
    this.isResponsive = true
    this.context.hub.add(connection)
    try {
      await callHooks(this.context.modules, (module) => module.onConnect?.(connection))
    } catch (error) {
      this.transport.socket.close(TRY_AGAIN_LATER_CLOSE_CODE)
      throw error
    }
    return { serverTime: this.context.clock.now() }
  }

  private reply(frame: ReplyFrame): void {
    writeFrame(this.transport, encodeFrame(JSON.stringify(frame)))
  }
}
