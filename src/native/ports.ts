import type { KeyValueStore } from '../storage/key-value-store'

export type Unsubscribe = () => void

export interface SecureStore {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe
}

export interface AppStateMonitor {
  isForeground(): boolean
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe
}

export interface PngImage {
  fileName: string
  base64: string
}

export interface FileExporter {
  shareImage(image: PngImage): Promise<void>
  saveImage(image: PngImage): Promise<'saved' | 'permission-denied'>
  shareJson(file: { fileName: string; text: string }): Promise<void>
}

export interface DeviceServices {
  keyValueStore: KeyValueStore
  secureStore: SecureStore
  network: NetworkMonitor
  appState: AppStateMonitor
  fileExporter: FileExporter
}
