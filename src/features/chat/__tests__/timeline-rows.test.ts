import { DAY_MS, MINUTE_MS } from '../../../../core/common/time'
import { createMessage, ROOM_ID, VIEWER } from '../../../../test/app/chat-fixtures'
import { buildTimelineRows } from '../timeline-rows'

const NOON = new Date(2027, 0, 8, 12).getTime()

const createOwnMessage = (sequence) => createMessage(sequence, { sender: VIEWER })
const createEntry = (clientId, roomId = ROOM_ID) => ({
  message: { clientId, roomId, body: 'Unsent' },
  queuedAt: 0,
  failure: null,
})

function buildRows(messages, fields = {}) {
  return buildTimelineRows({
    roomId: ROOM_ID,
    messages,
    outbox: [],
    viewer: VIEWER,
    unreadRange: { afterSequence: Infinity, openedAt: NOON },
    peerReadSequence: 0,
    now: NOON,
    ...fields,
  })
}

it('labels the first message of each day', () => {
  const messages = [30, 3, 1, 1, 0].map((dayCount, index) =>
    createMessage(index + 1, { sentAt: NOON - dayCount * DAY_MS }),
  )
  expect(buildRows(messages).map((row) => row.dayLabel)).toEqual([
    'Dec 9, 2026',
    'Tuesday',
    'Yesterday',
    null,
    'Today',
  ])
})

it('starts a group at a new sender or after five minutes', () => {
  const rows = buildRows([
    createOwnMessage(1),
    createMessage(2),
    createMessage(3, { sentAt: 4 * MINUTE_MS }),
    createMessage(4, { sentAt: 9 * MINUTE_MS }),
  ])
  expect(rows.map((row) => row.isGroupStart)).toEqual([true, true, false, true])
  expect(rows.map((row) => row.isGroupEnd)).toEqual([true, false, true, true])
})

it('marks the last read and the last sent own message', () => {
  expect(
    buildRows([1, 2, 3, 4].map(createOwnMessage), { peerReadSequence: 2 }).map(
      (row) => row.receipt,
    ),
  ).toEqual([null, 'Read', null, 'Sent'])
})

it('shows no receipt outside direct rooms', () => {
  expect(buildRows([createOwnMessage(1)], { roomId: 'world' })).toMatchObject([{ receipt: null }])
})

it('puts the unread divider at the first unread message from someone else', () => {
  const rows = buildRows(
    [createMessage(1), createOwnMessage(2), createMessage(3), createMessage(4)],
    { unreadRange: { afterSequence: 1, openedAt: NOON } },
  )
  expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, true, false])
})

it('puts no unread divider at a message that arrives while the room is open', () => {
  const rows = buildRows([createMessage(2, { sentAt: NOON + 1 })], {
    unreadRange: { afterSequence: 1, openedAt: NOON },
  })
  expect(rows).toMatchObject([{ isFirstUnread: false }])
})

it('appends this room’s unsent messages, unless the server already has them', () => {
  const outbox = [
    createEntry('message-1'),
    createEntry('elsewhere', 'world'),
    createEntry('unsent'),
  ]
  expect(buildRows([createOwnMessage(1)], { outbox }).map((row) => row.outboxEntry)).toEqual([
    null,
    outbox[2],
  ])
})
