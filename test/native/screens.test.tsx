import { render, screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import { useDraftStore } from '../../src/features/builds/draft-store'
import { APP_AREAS, TABS } from '../../src/navigation/areas'
import { ENDGAME_BUILD } from '../fixtures/endgame-build'
import { MODAL_CASES, SCREEN_CASES } from './screen-cases'
import {
  launchApp,
  navigate,
  pressButton,
  setUpPhone,
  signIn,
  waitForQueries,
} from './support/phone'
import { listRenderingFaults } from './support/rendering-faults'

const TAB_NAMES = TABS.map(({ name }) => name)
const ROUTE_NAMES = [...TAB_NAMES, ...APP_AREAS.flatMap(({ screens }) => Object.keys(screens))]

setUpPhone()

async function openScreen(name) {
  const { login = 'osprey', params, text } = SCREEN_CASES[name]
  const account = await signIn(login)
  await launchApp()
  useDraftStore.getState().applyLoadout(ENDGAME_BUILD)
  if (TAB_NAMES.includes(name)) await navigate('Tabs', { screen: name })
  else
    await navigate(
      name,
      typeof params === 'function' ? await waitFor(() => params(account)) : params,
    )
  await screen.findAllByText(text)
  await waitForQueries()
}

test('every tab and route has a case', () => {
  expect(Object.keys(SCREEN_CASES).sort()).toEqual([...ROUTE_NAMES].sort())
})

test.each(Object.keys(SCREEN_CASES))('%s renders its content', async (name) => {
  await openScreen(name)
  expect(listRenderingFaults()).toEqual([])
})

test.each(MODAL_CASES)('%s renders the modal behind %s', async (name, buttonName, text) => {
  await openScreen(name)
  await pressButton(buttonName)
  await screen.findAllByText(text)
  expect(listRenderingFaults()).toEqual([])
})

test.each([
  ['"0" is outside Text', <View>{0}</View>],
  ['NativeWind drops the class "sticky"', <View className="sticky" />],
  ['NativeWind does not apply "flex-1"', <Svg className="flex-1" />],
])('listRenderingFaults reports that %s', (expectedFault, element) => {
  render(element)
  expect(listRenderingFaults()).toEqual([expect.stringContaining(expectedFault)])
})
