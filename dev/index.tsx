import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { createServerServices } from '../src/api/server-services'
import { createApp } from '../src/boot/create-app'
import { createDeviceServices } from '../src/native/adapters/device-services'
import { createBrowserServices } from './phone/browser-services'
import { SERVER_URL } from './phone/server-url'

const App = createApp({
  ...createDeviceServices(),
  ...createServerServices(SERVER_URL),
  ...(Platform.OS === 'web' && createBrowserServices()),
})

function DevRoot(): ReactElement {
  return (
    <View style={{ flex: 1, width: '100%', maxWidth: 440, marginHorizontal: 'auto' }}>
      <App />
    </View>
  )
}

registerRootComponent(DevRoot)
