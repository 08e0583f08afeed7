import { reloadAppAsync } from 'expo'

import type { Account } from '../../core/contract/hunter'
import { beginSession, useSessionStore } from '../../src/features/account/session-store'
import { signOut } from '../../src/features/account/sign-out'
import { getServices } from '../../src/services'
import { readPageSetting } from '../phone/page-settings'
import { TEST_LOGIN_NAMES, type TestLoginName } from '../seed/test-logins'
import { createTestSession, reseedServer } from './panel-api'

export async function signInAs(name: TestLoginName): Promise<void> {
  const session = await createTestSession(name)
  await signOut()
  await beginSession(session)
}

export function findTestLogin(account: Account | null): TestLoginName | undefined {
  return TEST_LOGIN_NAMES.find((name) => account?.email === `${name}@example.test`)
}

/** Reseeding deletes the test logins, so a phone that was on one signs in again. */
export async function resetServer(): Promise<void> {
  const loginName = findTestLogin(useSessionStore.getState().account)
  if (loginName) await signOut()
  await reseedServer()
  if (loginName) await signInAs(loginName)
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
