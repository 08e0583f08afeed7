import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo'
import { isDevice } from 'expo-device'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import { AppState } from 'react-native'

import type { AppStateMonitor, DeviceServices, NetworkMonitor } from '../ports'
import { fileExporter } from './file-exporter'
import { createNotifeeNotifier } from './notifee-notifier'

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party host on iOS.
  configureNetInfo({ reachabilityShouldRun: () => false })
  return {
    subscribe: (listener) => addNetInfoListener((state) => listener(state.isConnected !== false)),
  }
}

export const appState: AppStateMonitor = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    )
    return () => subscription.remove()
  },
}

export function createDeviceServices(): DeviceServices {
  return {
    isPhysicalDevice: isDevice,
    notifier: createNotifeeNotifier(),
    keyValueStore: AsyncStorage,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    network: createNetworkMonitor(),
    appState,
    fileExporter,
  }
}
