import type { DeviceServices } from '../../src/native/ports'
import { browserFileExporter } from './browser-file-exporter'
import { createBrowserNotifier } from './browser-notifier'
import { createBrowserStorage } from './browser-storage'
import { readPageSetting } from './page-settings'

/** Stand-ins for the device abilities that a browser lacks. */
export function createBrowserServices(): Partial<DeviceServices> {
  const phoneName = readPageSetting('phone') ?? 'phone-1'
  return {
    keyValueStore: createBrowserStorage(phoneName),
    secureStore: createBrowserStorage(`${phoneName}-secure`),
    fileExporter: browserFileExporter,
    notifier: createBrowserNotifier(),
  }
}
