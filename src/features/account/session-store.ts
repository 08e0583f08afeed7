import { create } from 'zustand'

import type { Account } from '../../../core/contract/hunter'
import type { Unsubscribe } from '../../native/ports'
import { storedSession, storedToken } from '../../storage/session'

interface SessionState {
  /** 'welcome' until the hunter has either signed in or chosen to continue as a guest. */
  status: 'welcome' | 'guest' | 'signedIn'
  account: Account | null
  token: string | null
}

const GUEST_SESSION: SessionState = { status: 'guest', account: null, token: null }

export const useSessionStore = create<SessionState>(() => ({ ...GUEST_SESSION, status: 'welcome' }))

export async function restoreSession(): Promise<void> {
  const [session, token] = await Promise.all([storedSession.read(), storedToken.read()])
  // The iOS keychain outlives an uninstall, so a token without a stored session is ignored.
  if (!session) return
  const { account } = session
  useSessionStore.setState(
    account && token ? { status: 'signedIn', account, token } : GUEST_SESSION,
  )
}

export async function beginSession({
  token,
  account,
}: {
  token: string
  account: Account
}): Promise<void> {
  await storedToken.write(token)
  await storedSession.write({ account })
  useSessionStore.setState({ status: 'signedIn', account, token })
}

/** Clears any session on this phone. `signOut` also ends it on the server. */
export async function continueAsGuest(): Promise<void> {
  useSessionStore.setState(GUEST_SESSION)
  await Promise.all([storedSession.write({ account: null }), storedToken.remove()])
}

export function replaceAccount(account: Account): void {
  useSessionStore.setState({ account })
  storedSession
    .write({ account })
    .catch((error: unknown) => console.warn('Caching the account failed', error))
}

/** Takes an account from a reply or an event, unless it is stale or another hunter's. */
export function applyAccount(account: Account): void {
  const currentAccount = useSessionStore.getState().account
  if (currentAccount?.id === account.id && account.version > currentAccount.version)
    replaceAccount(account)
}

/** Undefined for a guest. */
export function getUserId(): string | undefined {
  return useSessionStore.getState().account?.id
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.account?.id)
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn')
}

/** Calls `listener` now, and whenever a hunter signs in or out. `userId` is null for a guest. */
export function watchUserId(listener: (userId: string | null) => void): Unsubscribe {
  listener(getUserId() ?? null)
  return useSessionStore.subscribe(({ account }, previous) => {
    if (account?.id !== previous.account?.id) listener(account?.id ?? null)
  })
}

export function getMainWeapon(): Account['mainWeapon'] {
  return useSessionStore.getState().account?.mainWeapon ?? null
}
