import { screen } from '@testing-library/react-native'

import { launchApp, pressButton, setUpPhone } from './support/phone'
import { listRenderingFaults } from './support/rendering-faults'

setUpPhone((serverUrl) => {
  process.env.EXPO_PUBLIC_DEV_SERVER_URL = serverUrl
  jest.requireActual('../../dev/index')
})

test('the dev entry starts without a browser, and its panel signs in a test login', async () => {
  await launchApp()
  await pressButton(/Osprey/)
  expect(await screen.findByText('Comfy hammer')).toBeOnTheScreen()
  expect(listRenderingFaults()).toEqual([])
})
