import type { Server as HttpServer } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { WebSocketServer } from 'ws'

import { SOCKET_PATH } from '../../../core/contract/common'
import type { ServerContext } from '../kernel/context'
import type { AnyModule } from '../kernel/module'
import type { TaskRunner } from '../kernel/task-runner'
import { SocketSession, type SocketHandler } from './socket-session'

export const MAX_FRAME_BYTES = 16 * 1024
export const HEARTBEAT_BATCH_SIZE = 50
const HEARTBEAT_PAUSE_MS = 5
const CLOSE_TIMEOUT_MS = 1_000
const SERVICE_RESTART_CLOSE_CODE = 1012

export interface SocketServer {
  /** Pings in batches, because thousands of pings and pongs at once would stall every request. */
  checkHeartbeats: () => Promise<void>
  close(): Promise<void>
}

export function attachSocketServer(
  httpServer: HttpServer,
  context: ServerContext,
  modules: readonly AnyModule[],
  tasks: TaskRunner,
): SocketServer {
  const handlerEntries = modules.flatMap((module) => Object.entries(module.clientEvents ?? {}))
  const handlers = new Map(handlerEntries as [string, SocketHandler][])
  const sessions = new Set<SocketSession>()
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    // `writeFrame` depends on this.
    perMessageDeflate: false,
  })

  httpServer.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      const session = new SocketSession({ socket, stream }, context, handlers)
      sessions.add(session)
      socket.on('close', () => {
        sessions.delete(session)
        tasks.run(() => session.handleClose())
      })
    })
  })

  return {
    async checkHeartbeats() {
      for (const [index, session] of [...sessions].entries()) {
        session.checkHeartbeat()
        if ((index + 1) % HEARTBEAT_BATCH_SIZE === 0) await sleep(HEARTBEAT_PAUSE_MS)
      }
    },
    async close() {
      for (const socket of server.clients) socket.close(SERVICE_RESTART_CLOSE_CODE)
      const timer = setTimeout(() => {
        for (const socket of server.clients) socket.terminate()
      }, CLOSE_TIMEOUT_MS)
      await new Promise((resolve) => server.close(resolve))
      clearTimeout(timer)
    },
  }
}
