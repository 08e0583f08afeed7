import type { Message } from '../../../core/contract/chat'
import type { HunterSummary } from '../../../core/contract/hunter'
import type { ErasureRow } from '../accounts/tables'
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

export function listErasedKinds({ eraseMessages }: ErasureRow): MessageRow['kind'][] {
  return eraseMessages ? ['notice', 'text'] : ['notice']
}

/** Marks as erased the rows of deleted senders that an erasure in progress has yet to reach. */
export async function applyPendingErasures(
  { stores }: Context,
  rows: readonly MessageRow[],
  findHunter: FindHunter,
): Promise<readonly MessageRow[]> {
  const deletedIds = rows.flatMap(({ senderId }) =>
    senderId && !findHunter(senderId) ? senderId : [],
  )
  if (deletedIds.length === 0) return rows

  const erasures = await stores.accountErasures.listByIds(deletedIds)
  // An erasure may have ended since `rows` were read, so they are read again after it.
  const currentRows = await stores.messages.listByIds(rows.map(({ id }) => id))
  return rows
    .flatMap(({ id }) => currentRows.find((row) => row.id === id) ?? [])
    .map((row) => {
      const erasure = erasures.find(({ userId }) => userId === row.senderId)
      const isErased = erasure && listErasedKinds(erasure).includes(row.kind)
      return isErased ? { ...row, status: 'erased' } : row
    })
}

export async function toMessages(
  context: Context,
  rows: readonly MessageRow[],
): Promise<Message[]> {
  const findHunter = await loadHunters(
    context,
    rows.map((row) => row.senderId),
  )
  const shownRows = await applyPendingErasures(context, rows, findHunter)
  return shownRows.map((row) => toMessage(row, findHunter(row.senderId)))
}
