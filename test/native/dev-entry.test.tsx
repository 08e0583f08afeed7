import { screen } from '@testing-library/react-native'

import { launchApp, pressButton, setUpPhone } from './support/phone'
import { listRenderingFaults } from './support/rendering-faults'

const setIntervalSpy = jest.spyOn(globalThis, 'setInterval')

setUpPhone((serverUrl) => {
  process.env.EXPO_PUBLIC_DEV_SERVER_URL = serverUrl
  jest.requireActual('../../dev/index')
})

// The dev entry polls for pushes until its process ends.
afterAll(() => setIntervalSpy.mock.results.forEach(({ value }) => clearInterval(value)))

test('the dev entry starts without a browser, and its panel signs in a test login', async () => {
  await launchApp()
  await pressButton(/Osprey/)
  expect(await screen.findByText('Comfy hammer')).toBeOnTheScreen()
  expect(listRenderingFaults()).toEqual([])
})
