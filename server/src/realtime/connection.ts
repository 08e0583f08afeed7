import type { WebSocket } from 'ws'

import type { ServerEventName, ServerEvents } from '../../../core/contract'
import { SESSION_ENDED_CLOSE_CODE } from '../../../core/contract/common'

const MAX_BACKLOG_BYTES = 1024 * 1024
const TEXT_FRAME = { binary: false }

/** Serializes an event once, for any number of `Connection.sendFrame` calls. */
export function encodeEvent<Name extends ServerEventName>(
  event: Name,
  data: ServerEvents[Name],
): Buffer {
  return Buffer.from(JSON.stringify({ event, data }))
}

/** Drops a socket that has stopped reading. The app reconnects and fetches fresh state. */
export function writeFrame(socket: WebSocket, frame: Buffer | string): void {
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate()
  else socket.send(frame, TEXT_FRAME)
}

/** An authenticated socket held by this process. */
export class Connection {
  readonly userId: string
  readonly sessionId: string
  private readonly socket: WebSocket

  constructor(socket: WebSocket, userId: string, sessionId: string) {
    this.socket = socket
    this.userId = userId
    this.sessionId = sessionId
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  send<Name extends ServerEventName>(event: Name, data: ServerEvents[Name]): void {
    this.sendFrame(encodeEvent(event, data))
  }

  sendFrame(frame: Buffer): void {
    writeFrame(this.socket, frame)
  }

  endSession(): void {
    this.socket.close(SESSION_ENDED_CLOSE_CODE)
  }
}
