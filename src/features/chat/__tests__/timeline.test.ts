import fc from 'fast-check'

import { createMessage, createSnapshot, PEER } from '../../../../test/app/chat-fixtures'
import {
  applyMessage,
  applyOlderPage,
  applyReadReceipt,
  applySnapshot,
  EMPTY_TIMELINE,
  MAX_TIMELINE_LENGTH,
  trimTimeline,
} from '../timeline'

const createMessages = (count) =>
  Array.from({ length: count }, (_, index) => createMessage(index + 1))
const loadTimeline = (messages, fields?) =>
  applySnapshot(EMPTY_TIMELINE, createSnapshot(messages, fields))

it('ends complete and ordered after any lost, repeated or reordered events and one catch-up', () => {
  const history = createMessages(12)
  fc.assert(
    fc.property(
      fc.nat(history.length),
      fc.array(fc.constantFrom(...history), { maxLength: 30 }),
      (loadedCount, events) => {
        const timeline = events.reduce(applyMessage, loadTimeline(history.slice(0, loadedCount)))
        const catchUp = createSnapshot(history.slice(timeline.cursor), {
          isCatchUp: true,
          lastSequence: history.length,
        })
        expect(applySnapshot(timeline, catchUp).messages).toEqual(history)
      },
    ),
    { seed: 7 },
  )
})

it('keeps a message hidden when its older version arrives later', () => {
  const hidden = createMessage(1, { version: 2, status: 'hidden' })
  expect([hidden, createMessage(1)].reduce(applyMessage, loadTimeline([])).messages).toEqual([
    hidden,
  ])
})

it('keeps events that overtook the first snapshot', () => {
  const events = [createMessage(1, { version: 2 }), createMessage(2)]
  expect(
    applySnapshot(events.reduce(applyMessage, EMPTY_TIMELINE), createSnapshot(createMessages(1)))
      .messages,
  ).toEqual(events)
})

it('drops cached messages that a new first page does not reach', () => {
  const snapshot = createSnapshot([createMessage(900)], { hasOlder: true })
  expect(applySnapshot(loadTimeline(createMessages(3)), snapshot).messages).toEqual(
    snapshot.messages,
  )
})

it('ignores a change to a message that is not loaded', () => {
  const timeline = loadTimeline([createMessage(90)], { hasOlder: true })
  expect(applyMessage(timeline, createMessage(4, { version: 2 }))).toEqual(timeline)
})

it('ignores an older page that was requested before a trim', () => {
  const [oldest, ...loaded] = createMessages(MAX_TIMELINE_LENGTH + 2)
  const trimmed = trimTimeline(loadTimeline(loaded, { hasOlder: true }))
  expect(applyOlderPage(trimmed, 2, { messages: [oldest], hasOlder: false })).toBe(trimmed)
})

it('keeps the highest of two reordered read receipts', () => {
  const receipts = [5, 3].map((sequence) => ({ userId: PEER.id, sequence }))
  expect(receipts.reduce(applyReadReceipt, loadTimeline([])).room.peerReadSequence).toBe(5)
})
