import { PUBLIC_ROOM_IDS } from '../../../core/chat/room-id'
import type { ModerationQueue } from '../../../core/contract/moderation'
import { loadHunters, toUnredactedMessage } from '../chat/messages'
import type { MessageRow } from '../chat/tables'
import type { Context } from '../kernel/context'

const QUEUE_LENGTH = 20
const CONTEXT_BEFORE_COUNT = 3
const CONTEXT_AFTER_COUNT = 1
const CONTEXT_LENGTH = CONTEXT_BEFORE_COUNT + 1 + CONTEXT_AFTER_COUNT

async function listContextRows(
  { stores }: Context,
  targetId: string | null,
  message: MessageRow | undefined,
): Promise<MessageRow[]> {
  if (message) {
    return stores.messages.listLatest({
      roomId: message.roomId,
      afterSequence: message.sequence - CONTEXT_BEFORE_COUNT - 1,
      beforeSequence: message.sequence + CONTEXT_AFTER_COUNT + 1,
      limit: CONTEXT_LENGTH,
    })
  }
  if (!targetId) return []
  const rows = await stores.messages.listBySender(targetId, {
    roomIds: PUBLIC_ROOM_IDS,
    limit: CONTEXT_LENGTH,
  })
  return rows.reverse()
}

export async function getModerationQueue(context: Context): Promise<ModerationQueue> {
  const { reports, hunters, messages } = context.stores
  const openSubjects = await reports.listOpenSubjects(QUEUE_LENGTH)
  const reportedMessages = await messages.listByIds(
    openSubjects.flatMap((subject) => subject.messageId ?? []),
  )
  const subjects = await Promise.all(
    openSubjects.map(async (subject) => {
      const message = reportedMessages.find(({ id }) => id === subject.messageId)
      return { ...subject, rows: await listContextRows(context, subject.targetId, message) }
    }),
  )
  const targetIds = subjects.flatMap((subject) => subject.targetId ?? [])
  const accounts = await hunters.listByIds(targetIds)
  const findHunter = await loadHunters(context, [
    ...targetIds,
    ...subjects.flatMap(({ rows }) => rows.map((row) => row.senderId)),
  ])

  return {
    caseCount: await reports.countOpenSubjects(),
    cases: subjects.map(({ targetId, rows, ...subject }) => {
      const account = accounts.find(({ id }) => id === targetId)
      return {
        ...subject,
        target: findHunter(targetId),
        mutedUntil: account?.mutedUntil ?? null,
        isBanned: Boolean(account?.bannedAt),
        context: rows.map((row) => toUnredactedMessage(row, findHunter(row.senderId))),
      }
    }),
  }
}
