import { endOfDay } from 'date-fns/endOfDay'

import { parseRoomId } from '../../../core/chat/room-id'
import { MINUTE_MS } from '../../../core/common/time'
import type { Message } from '../../../core/contract/chat'
import type { HunterSummary } from '../../../core/contract/hunter'
import type { OutboxEntry } from '../../storage/chat-outbox'
import { formatDay } from '../formatting/dates'

const GROUP_WINDOW_MS = 5 * MINUTE_MS

export interface TimelineRow {
  message: Message
  /** Set while the message is unacknowledged. */
  outboxEntry: OutboxEntry | null
  isOwn: boolean
  /** The divider above the first message of a day. */
  dayLabel: string | null
  isFirstUnread: boolean
  isGroupStart: boolean
  isGroupEnd: boolean
  /** In a direct room: under the hunter's last read message, and under their last one. */
  receipt: 'Sent' | 'Read' | null
}

interface TimelineRowInput {
  roomId: string
  messages: readonly Message[]
  outbox: readonly OutboxEntry[]
  viewer: HunterSummary
  /** The viewer's read marker when they opened the room, and that moment. */
  unreadRange: { afterSequence: number; openedAt: number }
  peerReadSequence: number
  now: number
}

function toUnsentMessage(
  { message, queuedAt }: OutboxEntry,
  sender: HunterSummary,
  earliestTime: number,
): Message {
  return {
    id: message.clientId,
    roomId: message.roomId,
    sequence: Infinity,
    version: 0,
    kind: 'text',
    sender,
    status: 'visible',
    body: message.body,
    buildCode: message.buildCode ?? null,
    uploadId: null,
    sentAt: Math.max(queuedAt, earliestTime),
  }
}

function continuesGroup(previous: Message | undefined, message: Message): boolean {
  return (
    previous?.kind === 'text' &&
    message.kind === 'text' &&
    previous.sender?.id === message.sender?.id &&
    message.sentAt - previous.sentAt < GROUP_WINDOW_MS
  )
}

export function buildTimelineRows(input: TimelineRowInput): TimelineRow[] {
  const { roomId, viewer, unreadRange, peerReadSequence, now } = input
  const sent = input.messages.filter(({ kind, status }) => kind === 'text' || status === 'visible')
  const unsentEntries = input.outbox.filter(
    ({ message }) => message.roomId === roomId && !sent.some(({ id }) => id === message.clientId),
  )
  const lastSentAt = sent.at(-1)?.sentAt ?? 0
  const messages = [
    ...sent,
    ...unsentEntries.map((entry) => toUnsentMessage(entry, viewer, lastSentAt)),
  ]

  const isOwn = (message: Message): boolean => message.sender?.id === viewer.id
  const receiptCandidates = parseRoomId(roomId)?.kind === 'dm' ? sent.filter(isOwn) : []
  const lastRead = receiptCandidates.findLast(({ sequence }) => sequence <= peerReadSequence)
  const firstUnread = sent.find(
    (message) =>
      message.kind === 'text' &&
      !isOwn(message) &&
      message.sequence > unreadRange.afterSequence &&
      message.sentAt <= unreadRange.openedAt,
  )

  function getReceipt(message: Message): TimelineRow['receipt'] {
    if (message === lastRead) return 'Read'
    return message === receiptCandidates.at(-1) ? 'Sent' : null
  }

  const rows: TimelineRow[] = []
  let dayEndsAt = 0
  for (const [index, message] of messages.entries()) {
    const previousRow = rows.at(-1)
    const isNewDay = !previousRow || message.sentAt > dayEndsAt
    if (isNewDay) dayEndsAt = endOfDay(message.sentAt).getTime()
    const isGroupStart =
      isNewDay || message === firstUnread || !continuesGroup(previousRow.message, message)
    if (previousRow) previousRow.isGroupEnd = isGroupStart
    rows.push({
      message,
      outboxEntry: unsentEntries[index - sent.length] ?? null,
      isOwn: isOwn(message),
      dayLabel: isNewDay ? formatDay(message.sentAt, now) : null,
      isFirstUnread: message === firstUnread,
      isGroupStart,
      isGroupEnd: true,
      receipt: getReceipt(message),
    })
  }
  return rows
}
