import { create } from 'zustand'

import type { NotificationKind } from '../../../core/contract/notification'
import { getServices } from '../../services'
import { storedNotificationSettings } from '../../storage/notifications'

interface StoredSettings {
  mutedKinds: NotificationKind[]
  /** Android reports the same status before its prompt as after a denial. */
  hasRequestedPermission: boolean
}

interface NotificationSettingsState extends StoredSettings {
  hasPermission: boolean
}

type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export const useNotificationSettingsStore = create<NotificationSettingsState>(() => ({
  mutedKinds: [],
  hasRequestedPermission: false,
  hasPermission: false,
}))

export function getPermissionStatus(state: NotificationSettingsState): PermissionStatus {
  if (state.hasPermission) return 'granted'
  return state.hasRequestedPermission ? 'denied' : 'undetermined'
}

function saveSettings(changes: Partial<StoredSettings>): Promise<void> {
  useNotificationSettingsStore.setState(changes)
  const { mutedKinds, hasRequestedPermission } = useNotificationSettingsStore.getState()
  return storedNotificationSettings.write({ mutedKinds, hasRequestedPermission })
}

export async function loadNotificationSettings(): Promise<void> {
  const settings = await storedNotificationSettings.read()
  useNotificationSettingsStore.setState({
    ...useNotificationSettingsStore.getInitialState(),
    ...settings,
  })
}

export function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
  const otherKinds = useNotificationSettingsStore
    .getState()
    .mutedKinds.filter((muted) => muted !== kind)
  return saveSettings({ mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] })
}

export async function refreshPermission(): Promise<void> {
  useNotificationSettingsStore.setState({
    hasPermission: await getServices().notifier.hasPermission(),
  })
}

/** Shows the system's prompt, unless it has been answered or the app is not in front. */
export async function requestPermissionOnce(): Promise<void> {
  const { appState, notifier } = getServices()
  const status = getPermissionStatus(useNotificationSettingsStore.getState())
  if (status !== 'undetermined' || !appState.isForeground()) return
  await Promise.all([saveSettings({ hasRequestedPermission: true }), notifier.requestPermission()])
  await refreshPermission()
}

export function openSystemSettings(): Promise<void> {
  return getServices().notifier.openSystemSettings()
}
