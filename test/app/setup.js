require('react-native-gesture-handler/jestSetup')
require('react-native-reanimated').setUpTests()

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// The presets have no network or random source, so Node's take the place of the phone's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'))
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

// FlashList renders no rows without measurements, and its own Jest setup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurement = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurement(844),
    measureFirstChildLayout: createMeasurement(844),
    measureItemLayout: createMeasurement(120),
  }
})
