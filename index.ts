import { registerRootComponent } from 'expo'

import { createServerServices } from './src/api/server-services'
import { createApp } from './src/boot/create-app'
import { createDeviceServices } from './src/native/adapters/device-services'

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built')

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    ...createServerServices(serverUrl),
    communityUrl: process.env.EXPO_PUBLIC_COMMUNITY_URL,
  }),
)
