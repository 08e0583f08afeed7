import notifee, { EventType } from '@notifee/react-native'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { AccessibilityInfo, AppState, DeviceEventEmitter, Linking, Platform } from 'react-native'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'

import { continueAsGuest } from '../../src/features/account/session-store'
import { useConnectionStore } from '../../src/features/connection'
import { ENDGAME_BUILD, ENDGAME_BUILD_CODE } from '../fixtures/endgame-build'
import {
  launchApp,
  listStackRouteNames,
  navigate,
  pressButton,
  setUpPhone,
  signIn,
} from './support/phone'

const BUILD_LINK = `whetstone://build/${ENDGAME_BUILD_CODE}`

setUpPhone()

function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall
  return act(async () => listener({ url }))
}

async function openSortSheet() {
  await signIn('osprey')
  await launchApp()
  await pressButton('Sort: Recent')
  await screen.findByRole('button', { name: 'Close' })
}

describe.each([
  ['launches the app', launchApp],
  ['reaches the running app', (url) => launchApp().then(() => openLink(url))],
])('a link that %s', (_description, followLink) => {
  test('shows a shared build before Welcome has been passed', async () => {
    await followLink(BUILD_LINK)
    expect(await screen.findByText(ENDGAME_BUILD.name)).toBeOnTheScreen()
    expect(listStackRouteNames()).toEqual(['Tabs', 'ImportBuild'])
  })

  test('opens a tab once Welcome has been passed', async () => {
    await followLink('whetstone://chat')
    await pressButton('Continue as guest')
    expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected()
  })

  test('opens a guild card by a lowercase hunter ID', async () => {
    const { hunterId } = await signIn('wren')
    await followLink(`whetstone://hunter/${hunterId.toLowerCase()}`)
    expect(await screen.findByText(hunterId)).toBeOnTheScreen()
  })

  test.each([
    ['build/XYZ', 'Code not recognized'],
    ['build?code=a&code=b', 'Paste from clipboard'],
    ['build/%E0%A4%A', 'No builds yet'],
    ['hunter/not%2Fan%20id', 'No hunter has this ID'],
    ['hunter', 'No builds yet'],
    ['unknown/path', 'No builds yet'],
  ])('with the bad path %s shows "%s"', async (path, expectedText) => {
    await signIn('wren')
    await followLink(`whetstone://${path}`)
    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })
})

test('an open sheet does not cover the screen that a link opens', async () => {
  await openSortSheet()
  await openLink(BUILD_LINK)
  expect(await screen.findByText(ENDGAME_BUILD.name)).toBeOnTheScreen()
})

test('a preloaded sheet lets touches through to the page', async () => {
  await launchApp()
  const overlay = await screen.findByTestId('sheet-overlay', { hidden: true })
  expect(overlay).toHaveStyle({ opacity: 0, pointerEvents: 'none' })
})

test('a dialog keeps its text under the screen that a link opens', async () => {
  await continueAsGuest()
  await launchApp()
  await pressButton('New build')
  await pressButton(/^Rename/)
  fireEvent.changeText(await screen.findByLabelText('Build name'), 'Half a na')
  await openLink(BUILD_LINK)
  await pressButton('Back')
  expect(await screen.findByLabelText('Build name')).toHaveDisplayValue('Half a na')
})

test('a tap on a notification opens its screen', async () => {
  const account = await signIn('kestrel')
  await launchApp()
  const link = { id: randomUUID(), kind: 'friendRequest', targetId: null, recipientId: account.id }
  const [listener] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall
  const notification = { data: { link: JSON.stringify(link) } }
  await act(() => listener({ type: EventType.PRESS, detail: { notification } }))
  expect(listStackRouteNames()).toEqual(['Tabs', 'Friends'])
})

test('returning from the background opens a new connection', async () => {
  await signIn('wren')
  await launchApp()
  const { epoch } = useConnectionStore.getState()
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls
  for (const state of ['background', 'active']) {
    for (const [, listener] of subscriptions) listener(state)
  }
  await waitFor(() => expect(useConnectionStore.getState().epoch).toBe(epoch + 1))
})

test('the chat composer rises with the keyboard', async () => {
  const { height } = jest.mocked(useReanimatedKeyboardAnimation).getMockImplementation()()
  height.get.mockReturnValue(-300)
  await signIn('wren')
  await launchApp()
  await navigate('ChatRoom', { roomId: 'world' })
  // The composer's own 12 dp of padding then leaves 8 dp above the keyboard.
  expect(await screen.findByTestId('room')).toHaveAnimatedStyle({ paddingBottom: 296 })
})

describe('a screen reader', () => {
  test('cannot reach the page under a sheet', async () => {
    await openSortSheet()
    const coveredPage = screen.UNSAFE_getByProps({
      collapsable: false,
      importantForAccessibility: 'no-hide-descendants',
    })
    expect(within(coveredPage).getByText('Your builds', { hidden: true })).toBeOnTheScreen()
  })

  test('announces the error of a field', async () => {
    await launchApp('whetstone://build/XYZ')
    await screen.findByText('Code not recognized')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Code not recognized',
    )
  })
})

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))

    test('leaves a screen', async () => {
      await launchApp(BUILD_LINK)
      await pressBack()
      expect(listStackRouteNames()).toEqual(['Tabs'])
    })

    test('closes a sheet and keeps its screen', async () => {
      await continueAsGuest()
      await launchApp()
      await navigate('TalismanEditor')
      await pressButton('Add skill')
      await screen.findByRole('button', { name: 'Close' })
      await pressBack()
      expect(await screen.findByText('New talisman')).toBeOnTheScreen()
    })

    test('asks before it discards an edit', async () => {
      await continueAsGuest()
      await launchApp()
      await navigate('TalismanEditor')
      await pressButton('Add armor slot')
      await pressBack()
      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
    })
  })
}
