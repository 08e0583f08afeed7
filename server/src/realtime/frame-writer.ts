import type { Duplex } from 'node:stream'
import { Sender, type WebSocket } from 'ws'

const MAX_BACKLOG_BYTES = 1024 * 1024
const TEXT_OPCODE = 1

/** A WebSocket and the stream that was upgraded to it. */
export interface Transport {
  socket: WebSocket
  stream: Duplex
}

/** Builds a whole WebSocket text frame, header included, for any number of `writeFrame` calls. */
export function encodeFrame(text: string): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(text), { fin: true, opcode: TEXT_OPCODE }))
}

/**
 * Writes to the stream, because `socket.send` would build the header again for each recipient. With
 * compression off, ws writes its own frames whole and at once, so the two cannot interleave.
 */
export function writeFrame({ socket, stream }: Transport, frame: Buffer): void {
  if (socket.readyState !== socket.OPEN) return
  // The app of a socket that has stopped reading reconnects and fetches fresh state.
  if (stream.writableLength > MAX_BACKLOG_BYTES) socket.terminate()
  else stream.write(frame)
}
