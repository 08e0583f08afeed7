import { randomUUID } from 'node:crypto'

import type { Message } from '../../core/contract/chat'
import { toHunterSummary, type HunterSummary } from '../../core/contract/hunter'
import type { NodeSocket } from '../../dev/client/node-socket'
import { appendMessage } from '../../server/src/chat/rooms'
import type { TestBackend } from './backend'
import type { TestSocket } from './test-hunter'

export function sendText(socket: NodeSocket, roomId: string, body: string): Promise<Message> {
  return socket.request('send', { clientId: randomUUID(), roomId, body })
}

/** Stores and delivers messages without the sender's rate limit. */
export function insertMessages(
  { context }: TestBackend,
  sender: HunterSummary,
  roomId: string,
  bodies: readonly string[],
): Promise<Message[]> {
  return context.transaction(async (tx) => {
    const messages: Message[] = []
    for (const body of bodies) {
      messages.push(
        await appendMessage(tx, toHunterSummary(sender), {
          id: randomUUID(),
          roomId,
          kind: 'text',
          body,
        }),
      )
    }
    return messages
  })
}

export function createBodies(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`)
}

/** The bodies of every message that has been, or is about to be, delivered to `socket`. */
export async function listDeliveredBodies(
  backend: TestBackend,
  socket: TestSocket,
): Promise<string[]> {
  await backend.settle()
  await socket.request('ping')
  return socket
    .listReceived('message')
    .filter(({ kind }) => kind === 'text')
    .map(({ body }) => body)
}
