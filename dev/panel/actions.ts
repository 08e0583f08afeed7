import { reloadAppAsync } from 'expo'

import { beginSession } from '../../src/features/account/session-store'
import { signOut } from '../../src/features/account/sign-out'
import { getServices } from '../../src/services'
import { readPageSetting } from '../phone/page-settings'
import type { TestLoginName } from '../seed/test-logins'
import { createTestSession } from './panel-api'

export async function signInAs(name: TestLoginName): Promise<void> {
  const session = await createTestSession(name)
  await signOut()
  await beginSession(session)
}

export async function erasePhone(): Promise<void> {
  const { keyValueStore } = getServices()
  await signOut()
  await keyValueStore.multiRemove(await keyValueStore.getAllKeys())
  await reloadAppAsync()
}

export function openNextPhone(): void {
  const phoneNumber = Number(readPageSetting('phone')?.replace('phone-', '')) || 1
  window.open(`/?phone=phone-${phoneNumber + 1}`, '_blank', 'noopener')
}
