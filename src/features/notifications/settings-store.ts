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

export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export const useNotificationSettings = create<NotificationSettingsState>(() => ({
  mutedKinds: [],
  hasRequestedPermission: false,
  hasPermission: false,
}))

export function getPermissionStatus(state: NotificationSettingsState): PermissionStatus {
  if (state.hasPermission) return 'granted'
  return state.hasRequestedPermission ? 'denied' : 'undetermined'
}

function saveSettings(changes: Partial<StoredSettings>): Promise<void> {
  useNotificationSettings.setState(changes)
  const { mutedKinds, hasRequestedPermission } = useNotificationSettings.getState()
  return storedNotificationSettings.write({ mutedKinds, hasRequestedPermission })
}

export async function loadNotificationSettings(): Promise<void> {
  const settings = await storedNotificationSettings.read()
  useNotificationSettings.setState({ ...useNotificationSettings.getInitialState(), ...settings })
}

export function setKindEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
  const otherKinds = useNotificationSettings.getState().mutedKinds.filter((muted) => muted !== kind)
  return saveSettings({ mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] })
}

export async function refreshPermission(): Promise<void> {
  useNotificationSettings.setState({ hasPermission: await getServices().notifier.hasPermission() })
}

/** Shows the system's prompt, unless it has been answered or the app is not in front. */
export async function requestPermissionOnce(): Promise<void> {
  const { appState, notifier } = getServices()
  const status = getPermissionStatus(useNotificationSettings.getState())
  if (status !== 'undetermined' || !appState.isForeground()) return
  await Promise.all([saveSettings({ hasRequestedPermission: true }), notifier.requestPermission()])
  await refreshPermission()
}

export function openSystemSettings(): Promise<void> {
  return getServices().notifier.openSystemSettings()
}
