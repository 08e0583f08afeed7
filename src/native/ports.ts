import type { AddressedNotification, NotificationLink } from '../../core/contract/notification'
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

/** The system's notification tray. */
export interface Notifier {
  hasPermission(): Promise<boolean>
  /** Resolves once the hunter has answered the system's prompt, or at once if none is shown. */
  requestPermission(): Promise<void>
  openSystemSettings(): Promise<void>
  display(notification: AddressedNotification): Promise<void>
  dismissAll(): Promise<void>
  /** Reports each tap at least once to a single listener, including one that launched the app. */
  onOpen(listener: (link: NotificationLink) => void): Unsubscribe
}

export interface DeviceServices {
  /** False on a simulator, which cannot register for remote pushes. */
  isPhysicalDevice: boolean
  notifier: Notifier
  keyValueStore: KeyValueStore
  secureStore: SecureStore
  network: NetworkMonitor
  appState: AppStateMonitor
  fileExporter: FileExporter
}
