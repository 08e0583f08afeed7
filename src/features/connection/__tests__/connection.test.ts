import { ApiError } from '../../../../core/contract/errors'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { createScriptedSocket } from '../../../../test/app/scripted-socket'
import { registerServices } from '../../../services'
import { beginSession, continueAsGuest, useSessionStore } from '../../account/session-store'
import {
  callApi,
  getServerTime,
  onConnected,
  onServerEvent,
  queryClient,
  sendClientEvent,
  startConnection,
  useConnectionStore,
} from '..'
import { getRetryDelayMs, HEARTBEAT_INTERVAL_MS } from '../reconnecting-socket'

const ACCOUNT = { id: 'first', equipped: {}, version: 1 }
const BANNED_ACCOUNT = { ...ACCOUNT, bannedAt: 1, version: 2 }
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
const getStatus = () => useConnectionStore.getState().status
const refuseWith = (code) => () => Promise.reject(new ApiError(code))

function createMonitor() {
  const monitor = {
    subscribe(listener) {
      monitor.emit = listener
      return () => {}
    },
  }
  return monitor
}

describe('the connection', () => {
  let stopConnection

  async function startSignedIn(socketOptions) {
    const services = {
      socket: createScriptedSocket(socketOptions),
      api: { request: jest.fn(async () => BANNED_ACCOUNT) },
      network: createMonitor(),
      appState: createMonitor(),
      keyValueStore: createMemoryKeyValueStore(),
      secureStore: createMemoryKeyValueStore(),
    }
    registerServices(services)
    await beginSession({ token: 'token', account: ACCOUNT })
    stopConnection = startConnection()
    await advanceTime(0)
    return services
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => {
    stopConnection()
    jest.useRealTimers()
  })

  it('sends the token as its first frame', async () => {
    const { socket } = await startSignedIn()
    expect(socket.requests).toEqual([{ event: 'auth', data: { token: 'token' } }])
  })

  it('passes server events to their listeners', async () => {
    await startSignedIn({ script: [{ event: 'account.update', data: ACCOUNT, delayMs: 5 }] })
    const listener = jest.fn()
    onServerEvent('account.update', listener)
    await advanceTime(5)
    expect(listener.mock.calls).toEqual([[ACCOUNT]])
  })

  it('follows the server’s clock', async () => {
    await startSignedIn({ replies: { auth: () => ({ serverTime: 1_000 }) } })
    await advanceTime(500)
    expect(getServerTime()).toBe(1_500)
  })

  it('stays signed in through an outage, and recovers by itself', async () => {
    const { socket } = await startSignedIn()
    socket.isReachable = false
    socket.drop()
    await advanceTime(600_000)
    expect([getStatus(), useSessionStore.getState().status]).toEqual(['offline', 'signedIn'])
    socket.isReachable = true
    await advanceTime(15_001)
    expect(getStatus()).toBe('online')
  })

  it('makes no attempt without a network, and one as soon as it returns', async () => {
    const { socket, network } = await startSignedIn()
    network.emit(false)
    await advanceTime(60_000)
    expect([getStatus(), socket.connectCount]).toEqual(['offline', 1])
    network.emit(true)
    await advanceTime(0)
    expect(getStatus()).toBe('online')
  })

  it('refuses a send while offline', async () => {
    const { network } = await startSignedIn()
    network.emit(false)
    await expect(sendClientEvent('ping', {})).rejects.toMatchObject({ code: 'unavailable' })
  })

  it('goes offline when a heartbeat is unanswered', async () => {
    await startSignedIn({ replies: { ping: refuseWith('unavailable') } })
    await advanceTime(HEARTBEAT_INTERVAL_MS)
    expect(getStatus()).toBe('offline')
  })

  it.each([
    ['a reconnection', ({ socket }) => socket.drop()],
    ['a return to the foreground', ({ appState }) => appState.emit(true)],
    ['a resync event', ({ socket }) => socket.listener.onEvent({ event: 'resync', data: null })],
  ])('asks for fresh state after %s', async (_description, trigger) => {
    const services = await startSignedIn()
    const listener = jest.fn()
    onConnected(listener)
    queryClient.setQueryData(['cached'], 1)
    trigger(services)
    await advanceTime(1_000)
    expect(listener).toHaveBeenCalledTimes(2)
    expect(queryClient.getQueryState(['cached']).isInvalidated).toBe(true)
  })

  it.each([
    ['unauthorized', 'guest'],
    ['banned', 'signedIn'],
    ['unavailable', 'signedIn'],
    ['internal', 'signedIn'],
  ])('after auth is refused with %s, has the session status %s', async (code, expectedStatus) => {
    await startSignedIn({ replies: { auth: refuseWith(code) } })
    expect(useSessionStore.getState().status).toBe(expectedStatus)
  })

  it('loads the banned account after auth is refused for a ban', async () => {
    await startSignedIn({ replies: { auth: refuseWith('banned') } })
    expect(useSessionStore.getState().account).toEqual(BANNED_ACCOUNT)
  })

  it('retries a banned hunter’s socket only on a return to the foreground', async () => {
    const { socket, appState } = await startSignedIn({ replies: { auth: refuseWith('banned') } })
    await advanceTime(60_000)
    appState.emit(true)
    await advanceTime(60_000)
    expect([socket.requests.length, getStatus()]).toEqual([2, 'banned'])
  })

  it('closes the socket and empties the query cache on signing out', async () => {
    const { socket } = await startSignedIn()
    queryClient.setQueryData(['cached'], 1)
    await continueAsGuest()
    expect([socket.listener, queryClient.getQueryData(['cached'])]).toEqual([null, undefined])
  })

  it('rejects with the refusal when the refused token cannot be removed', async () => {
    const { api, secureStore } = await startSignedIn()
    api.request.mockImplementation(refuseWith('unauthorized'))
    jest.spyOn(secureStore, 'removeItem').mockRejectedValue(new Error('keychain is locked'))
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    await expect(callApi('getAccount', {})).rejects.toMatchObject({ code: 'unauthorized' })
  })

  it('discards a reply that arrives after another hunter has signed in', async () => {
    const { api } = await startSignedIn()
    api.request.mockImplementation(() =>
      beginSession({ token: 'next', account: { ...ACCOUNT, id: 'second' } }),
    )
    await expect(callApi('getAccount', {})).rejects.toMatchObject({ code: 'unauthorized' })
    expect(useSessionStore.getState().token).toBe('next')
  })
})

describe('getRetryDelayMs', () => {
  it('doubles up to a ceiling', () => {
    expect([0, 1, 2, 5_000].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
      500, 1_000, 2_000, 15_000,
    ])
  })

  it('jitters by up to half', () => {
    expect(getRetryDelayMs(2, 0)).toBe(1_000)
  })
})
