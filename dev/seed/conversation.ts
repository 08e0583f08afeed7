import { randomUUID } from 'node:crypto'

import type { Message } from '../../core/contract/chat'
import { sendMessage } from '../../server/src/chat/send'
import type { Context } from '../../server/src/kernel/context'
import { createUnthrottledContext } from './unthrottled-context'

const LINE_INTERVAL_MS = 60_000

type Line = readonly [sender: { id: string }, body: string]

/** Sends the lines a minute apart, ending now. Backdated sends are exempt from the rate limit. */
export function seedConversation(
  context: Context,
  roomId: string,
  lines: readonly Line[],
): Promise<Message[]> {
  return context.transaction(async (tx) => {
    const messages: Message[] = []
    for (const [index, [sender, body]] of lines.entries()) {
      const sentAt = tx.clock.now() - (lines.length - 1 - index) * LINE_INTERVAL_MS
      const backdated = createUnthrottledContext(tx, sentAt)
      messages.push(
        await sendMessage(backdated, sender.id, { clientId: randomUUID(), roomId, body }),
      )
    }
    return messages
  })
}
