import './phone/covered-screens.css'

import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { createServerServices } from '../src/api/server-services'
import { createApp } from '../src/boot/create-app'
import { createDeviceServices } from '../src/native/adapters/device-services'
import { DevFrame } from './panel/DevFrame'
import { createBrowserServices } from './phone/browser-services'
import {
  applyPhoneConditions,
  listenForConditionEvents,
  persistAirplaneMode,
} from './phone/conditions'
import { localBillingService } from './phone/local-billing-service'
import { listenForPushTriggers, localPushService, pollForPushes } from './phone/local-push-service'
import { NotificationBanners } from './phone/NotificationBanners'
import { DEV_SERVER_URL, SERVER_URL } from './phone/server-url'

const App = createApp(
  applyPhoneConditions({
    ...(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices()),
    ...createServerServices(SERVER_URL),
    billing: localBillingService,
    push: localPushService,
    communityUrl: process.env.EXPO_PUBLIC_COMMUNITY_URL ?? 'https://community.example.test',
  }),
)

if (Platform.OS === 'web') {
  // React Native has idle callbacks, but Safari does not.
  globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback)
  persistAirplaneMode()
  listenForConditionEvents()
  listenForPushTriggers()
}
if (SERVER_URL === DEV_SERVER_URL) pollForPushes()

function DevRoot(): ReactElement {
  if (SERVER_URL === DEV_SERVER_URL) {
    return (
      <DevFrame>
        <App />
        <NotificationBanners />
      </DevFrame>
    )
  }
  return (
    <View style={{ flex: 1, width: '100%', maxWidth: 440, marginHorizontal: 'auto' }}>
      <App />
      <NotificationBanners />
    </View>
  )
}

registerRootComponent(DevRoot)
