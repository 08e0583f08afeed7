import { QueryObserver } from '@tanstack/react-query'
import { setStringAsync } from 'expo-clipboard'

import { HOUR_MS } from '../../../../core/common/time'
import { ApiError } from '../../../../core/contract/errors'
import {
  createMessage,
  createSnapshot,
  PEER,
  ROOM_ID,
  VIEWER,
} from '../../../../test/app/chat-fixtures'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { createScriptedSocket } from '../../../../test/app/scripted-socket'
import { registerServices } from '../../../services'
import { beginSession } from '../../account/session-store'
import { queryClient, startConnection } from '../../connection'
import { useToastStore } from '../../feedback/toasts'
import { createOutboxStore, SEND_TIMEOUT_MS } from '../outbox'
import { loadMoreConversations, roomListQuery } from '../room-list-query'
import { TIMEOUT_FAILURE } from '../send-failure'
import { startChat } from '../start-chat'
import { getTimeline, getTimelineQuery } from '../timeline-query'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const MAX_RECONNECT_DELAY_MS = 15_000
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
const silentMonitor = { subscribe: () => () => {} }

let socket, keyValueStore, outbox, stopFunctions

async function startApp(socketOptions, api = {}) {
  socket = createScriptedSocket(socketOptions)
  registerServices({
    socket,
    api,
    keyValueStore,
    secureStore: keyValueStore,
    network: silentMonitor,
    appState: silentMonitor,
  })
  await beginSession({ token: 'token', account: VIEWER })
  stopFunctions = [startConnection()]
  await advanceTime(0)
}

function killApp() {
  for (const stop of stopFunctions) stop()
  jest.clearAllTimers()
}

function beginOutage() {
  socket.isReachable = false
  socket.drop()
}

const listRequests = (name) =>
  socket.requests.filter(({ event }) => event === name).map(({ data }) => data)

beforeEach(() => {
  jest.useFakeTimers()
  keyValueStore = createMemoryKeyValueStore()
})
afterEach(() => {
  killApp()
  jest.useRealTimers()
})

describe('the outbox', () => {
  const acknowledge = ({ clientId, body }) => createMessage(1, { id: clientId, body })
  const enqueue = (body) =>
    outbox.getState().enqueue({ clientId: crypto.randomUUID(), roomId: ROOM_ID, body })
  const listSentBodies = () => listRequests('send').map(({ body }) => body)

  async function startOutbox(userId = VIEWER.id) {
    await startApp({ replies: { send: jest.fn(acknowledge) } })
    outbox = createOutboxStore()
    await outbox.getState().load(userId)
  }

  async function killWithUnsentMessage(downtimeMs) {
    beginOutage()
    enqueue('Unsent')
    await advanceTime(0)
    killApp()
    await advanceTime(downtimeMs)
  }

  beforeEach(() => startOutbox())

  it('drains in order at one message a second after an outage', async () => {
    const sendTimes = []
    socket.replies.send.mockImplementation((message) => {
      sendTimes.push(Date.now())
      return acknowledge(message)
    })
    beginOutage()
    for (const body of ['One', 'Two', 'Three']) enqueue(body)
    await advanceTime(30_000)
    socket.isReachable = true
    await advanceTime(MAX_RECONNECT_DELAY_MS + 3_000)

    expect(listSentBodies()).toEqual(['One', 'Two', 'Three'])
    expect(sendTimes.map((time) => time - sendTimes[0])).toEqual([0, 1_000, 2_000])
  })

  it('fails a message after 60 s offline, keeping its text', async () => {
    beginOutage()
    enqueue('Hello')
    await advanceTime(SEND_TIMEOUT_MS - 1)
    expect(outbox.getState().entries).toMatchObject([{ failure: null }])
    await advanceTime(1)
    expect(outbox.getState().entries).toMatchObject([
      { failure: TIMEOUT_FAILURE, message: { body: 'Hello' } },
    ])
  })

  it('sends a failed message only when it is retried', async () => {
    await killWithUnsentMessage(SEND_TIMEOUT_MS)
    await startOutbox()
    await advanceTime(5_000)
    expect(listSentBodies()).toEqual([])
    outbox.getState().enqueue(outbox.getState().entries[0].message)
    expect(listSentBodies()).toEqual(['Unsent'])
  })

  it('resumes after a restart within 60 s', async () => {
    await killWithUnsentMessage(SEND_TIMEOUT_MS - 1)
    await startOutbox()
    expect(listSentBodies()).toEqual(['Unsent'])
  })

  it('does not send one hunter’s messages as the next hunter', async () => {
    await killWithUnsentMessage(0)
    await startOutbox(PEER.id)
    expect([outbox.getState().entries, listSentBodies()]).toEqual([[], []])
  })

  it('does not send a message that waited through a long suspension', async () => {
    enqueue('Sent')
    enqueue('Waiting')
    await advanceTime(0)
    jest.setSystemTime(Date.now() + HOUR_MS)
    await advanceTime(2_000)
    expect(listSentBodies()).toEqual(['Sent'])
  })

  it('repeats the same client id when an acknowledgment is lost', async () => {
    socket.replies.send.mockRejectedValueOnce(new ApiError('unavailable'))
    enqueue('Hello')
    await advanceTime(2_000)
    const [first, ...repeats] = listRequests('send')
    expect(repeats).toEqual([first])
  })

  it('cools down for a rate limit, then sends', async () => {
    socket.replies.send.mockRejectedValueOnce(new ApiError('rate_limited', { retryAfterMs: 8_000 }))
    enqueue('Hello')
    await advanceTime(7_999)
    expect(outbox.getState()).toMatchObject({
      cooldownEndsAt: Date.now() + 1,
      entries: [{ failure: null }],
    })
    await advanceTime(1)
    expect(outbox.getState()).toMatchObject({ cooldownEndsAt: null, entries: [] })
  })

  it('offers a retry in a toast when a message fails outside its room', async () => {
    socket.replies.send.mockRejectedValueOnce(new ApiError('internal'))
    enqueue('Hello')
    await advanceTime(1_000)
    useToastStore.getState().toasts.at(-1).action.onPress()
    expect(listSentBodies()).toEqual(['Hello', 'Hello'])
  })

  it('retries every message that one toast reports', async () => {
    for (const body of ['One', 'Two']) {
      socket.replies.send.mockRejectedValueOnce(new ApiError('internal'))
      enqueue(body)
      await advanceTime(1_000)
    }
    useToastStore.getState().toasts.at(-1).action.onPress()
    await advanceTime(2_000)
    expect(listSentBodies()).toEqual(['One', 'Two', 'One', 'Two'])
  })

  it.each(['text_not_allowed', 'not_room_member'])(
    'offers the text in the toast when the refusal is %s',
    async (code) => {
      socket.replies.send.mockRejectedValueOnce(new ApiError(code))
      enqueue(`Refused with ${code}`)
      await advanceTime(1_000)
      useToastStore.getState().toasts.at(-1).action.onPress()
      expect(setStringAsync).toHaveBeenLastCalledWith(`Refused with ${code}`)
    },
  )

  it('continues past a refused message', async () => {
    socket.replies.send.mockRejectedValueOnce(new ApiError('not_room_member'))
    enqueue('Refused')
    enqueue('Accepted')
    await advanceTime(1_000)
    expect(outbox.getState().entries).toMatchObject([
      { message: { body: 'Refused' }, failure: { reason: 'This room is only for its members.' } },
    ])
  })
})

describe('live events', () => {
  async function observeQuery(query) {
    stopFunctions.push(
      startChat(),
      new QueryObserver(queryClient, query).subscribe(() => {}),
    )
    await advanceTime(100)
  }

  it('catches up from the last sequence before a gap', async () => {
    const script = [2, 4].map((sequence) => ({
      event: 'message',
      data: createMessage(sequence),
      delayMs: 10,
    }))
    const join = jest.fn().mockReturnValueOnce(createSnapshot([createMessage(1)]))
    join.mockReturnValueOnce(
      createSnapshot([createMessage(3), createMessage(4)], { isCatchUp: true }),
    )
    await startApp({ script, replies: { join } })
    await observeQuery(getTimelineQuery(ROOM_ID))
    socket.drop()
    await advanceTime(MAX_RECONNECT_DELAY_MS)

    expect(listRequests('join').map(({ afterSequence }) => afterSequence)).toEqual([undefined, 2])
    expect(getTimeline(ROOM_ID).messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4])
  })

  it('requests only the first page of conversations for the next hunter', async () => {
    const request = jest.fn(async () => ({ rooms: [], hasMoreConversations: true }))
    await startApp({}, { request })
    await observeQuery(roomListQuery)
    loadMoreConversations()
    await beginSession({ token: 'next', account: PEER })
    await queryClient.fetchQuery(roomListQuery)

    expect(request).toHaveBeenLastCalledWith('listRooms', { conversationLimit: 100 }, 'next')
  })

  it('counts and clears unread messages without asking the server again', async () => {
    const script = [
      { event: 'message', data: createMessage(2), delayMs: 10 },
      { event: 'message', data: createMessage(2), delayMs: 20 },
      { event: 'read', data: { roomId: ROOM_ID, userId: VIEWER.id, sequence: 2 }, delayMs: 150 },
    ]
    const request = jest.fn(async () => ({
      rooms: [{ id: ROOM_ID, lastMessage: createMessage(1), unreadCount: 1 }],
    }))
    const getUnreadCount = () =>
      queryClient.getQueryData(roomListQuery.queryKey).rooms[0].unreadCount
    await startApp({ script }, { request })
    await observeQuery(roomListQuery)

    expect(getUnreadCount()).toBe(2)
    await advanceTime(100)
    expect(getUnreadCount()).toBe(0)
    expect(request).toHaveBeenCalledTimes(1)
  })
})
