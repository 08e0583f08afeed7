import type { Message } from '../../../core/contract/chat'
import type { HunterSummary } from '../../../core/contract/hunter'
import type { Context } from '../kernel/context'
import type { MessageRow } from './tables'

type FindHunter = (userId: string | null | undefined) => HunterSummary | null

/** Reads the hunters in one query. The look-up answers null for a missing id or a deleted account. */
export async function loadHunters(
  { stores }: Context,
  userIds: readonly (string | null | undefined)[],
): Promise<FindHunter> {
  const summaries = await stores.hunters.getSummaries(
    [...new Set(userIds)].filter((userId) => typeof userId === 'string'),
  )
  return (userId) => (userId && summaries.get(userId)) || null
}

/** With its content whatever its status, which only moderators may see. */
export function toUnredactedMessage(row: MessageRow, sender: HunterSummary | null): Message {
  const { id, roomId, sequence, version, kind, status, body, buildCode, uploadId, sentAt } = row
  return { id, roomId, sequence, version, kind, sender, status, body, buildCode, uploadId, sentAt }
}

export function toMessage(row: MessageRow, sender: HunterSummary | null): Message {
  const message = toUnredactedMessage(row, sender)
  return row.status === 'visible'
    ? message
    : { ...message, body: '', buildCode: null, uploadId: null }
}

export async function toMessages(
  context: Context,
  rows: readonly MessageRow[],
): Promise<Message[]> {
  const findHunter = await loadHunters(
    context,
    rows.map((row) => row.senderId),
  )
  return rows.map((row) => toMessage(row, findHunter(row.senderId)))
}
