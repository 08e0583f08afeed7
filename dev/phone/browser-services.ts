import { appState, createNetworkMonitor } from '../../src/native/adapters/device-services'
import type { DeviceServices } from '../../src/native/ports'
import { browserFileExporter } from './browser-file-exporter'
import { createBrowserNotifier } from './browser-notifier'
import { createBrowserStorage } from './browser-storage'
import { readPageSetting } from './page-settings'

/** The device services in a browser, with stand-ins for the abilities that it lacks. */
export function createBrowserServices(): DeviceServices {
  const phoneName = readPageSetting('phone') ?? 'phone-1'
  return {
    isPhysicalDevice: true,
    network: createNetworkMonitor(),
    appState,
    keyValueStore: createBrowserStorage(phoneName),
    secureStore: createBrowserStorage(`${phoneName}-secure`),
    fileExporter: browserFileExporter,
    notifier: createBrowserNotifier(),
  }
}
