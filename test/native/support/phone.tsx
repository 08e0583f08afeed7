import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AppRegistry, AppState, Linking } from 'react-native'
import { WebSocket } from 'ws'

import { beginSession, useSessionStore } from '../../../src/features/account/session-store'
import { queryClient, useConnectionStore } from '../../../src/features/connection'
import { forkDevServer } from './dev-server'
import { setUpStylesheet } from './stylesheet'
import { setUpTimerCleanup } from './timers'

const WAIT_TIMEOUT_MS = 20_000
/** The presets' views have no native handle, which a sheet's scroll view warns about. */
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!"

let server

function loadReleaseEntry(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl
  jest.requireActual('../../../index')
}

/** Loads an entry point once against a seeded server, and fails any test that logs a message. */
export function setUpPhone(loadEntry = loadReleaseEntry) {
  const loggedMessages = []
  setUpStylesheet()
  setUpTimerCleanup()
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS })

  beforeAll(async () => {
    Object.assign(globalThis, { WebSocket, requestIdleCallback: setImmediate })
    // Replies and timers update the app outside `act`, as they do on a phone.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
    // NativeWind reports a class that remounts its view through `console.log`.
    for (const level of ['error', 'warn', 'log']) {
      jest.spyOn(console, level).mockImplementation((...values) => loggedMessages.push(values))
    }
    AppState.currentState = 'active'
    jest.spyOn(AppRegistry, 'registerComponent')
    server = await forkDevServer()
    loadEntry(server.url)
  })

  afterEach(() => {
    useSessionStore.setState(useSessionStore.getInitialState())
    expect(loggedMessages.splice(0).filter(([text]) => text !== MISSING_HANDLE_WARNING)).toEqual([])
  })

  afterAll(() => server.stop())
}

function getNavigation() {
  return screen.UNSAFE_root.find(({ props }) => props.navigation && props.route?.name === 'Tabs')
    .props.navigation
}

/** Mounts the component that the entry registered. `initialUrl` is the link that launched it. */
export async function launchApp(initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl)
  const [, getRoot] = jest.mocked(AppRegistry.registerComponent).mock.lastCall
  const Root = getRoot()
  render(<Root />)
  await waitFor(getNavigation)
  if (useSessionStore.getState().token)
    await waitFor(() => expect(useConnectionStore.getState().status).toBe('online'))
}

export async function signIn(loginName) {
  const session = await server.createSession(loginName)
  await beginSession(session)
  return session.account
}

export function navigate(name, params?) {
  return act(async () => getNavigation().navigate(name, params))
}

export function listStackRouteNames() {
  return getNavigation()
    .getState()
    .routes.map(({ name }) => name)
}

export async function pressButton(name) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false })
  fireEvent.press(button)
}

export function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0))
}
