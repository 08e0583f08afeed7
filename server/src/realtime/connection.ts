import type { ServerEventName, ServerEvents } from '../../../core/contract'
import { SESSION_ENDED_CLOSE_CODE } from '../../../core/contract/common'
import { encodeFrame, writeFrame, type Transport } from './frame-writer'

/** Serializes an event once, for any number of `Connection.sendFrame` calls. */
export function encodeEvent<Name extends ServerEventName>(
  event: Name,
  data: ServerEvents[Name],
): Buffer {
  return encodeFrame(JSON.stringify({ event, data }))
}

/** An authenticated socket held by this process. */
export class Connection {
  readonly userId: string
  readonly sessionId: string
  private readonly transport: Transport

  constructor(transport: Transport, userId: string, sessionId: string) {
    this.transport = transport
    this.userId = userId
    this.sessionId = sessionId
  }

  get isOpen(): boolean {
    const { socket } = this.transport
    return socket.readyState === socket.OPEN
  }

  /** `frame` is from `encodeEvent` or `encodeFrame`. */
  sendFrame(frame: Buffer): void {
    writeFrame(this.transport, frame)
  }

  endSession(): void {
    this.transport.socket.close(SESSION_ENDED_CLOSE_CODE)
  }
}
