import { hasErrorCode } from '../../../core/contract/errors'
import { getServices } from '../../services'
import { eraseStoredHunterData, storedSignedOutTokens } from '../../storage/session'
import { useDraftStore } from '../builds/draft-store'
import { expectSessionEnd } from '../connection'
import { continueAsGuest, useSessionStore } from './session-store'

async function revokeSession(token: string): Promise<void> {
  try {
    await getServices().api.request('signOut', {}, token)
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error
  }
  const tokens = await storedSignedOutTokens.read()
  await storedSignedOutTokens.write(tokens.filter((storedToken) => storedToken !== token))
}

/** Ends on the server each session that was signed out here. Never rejects. */
export async function revokeSignedOutSessions(): Promise<void> {
  try {
    for (const token of await storedSignedOutTokens.read()) await revokeSession(token)
  } catch {
    // After an outage or a locked keychain, the remaining tokens stay stored for the next call.
  }
}

/** Signs out at once, offline too. Unsynced builds stay stored until the next sign-in. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState()
  if (!token) return
  await storedSignedOutTokens.write([...(await storedSignedOutTokens.read()), token])
  await continueAsGuest()
  void revokeSignedOutSessions()
}

/** Removes the signed-in account from this phone, once `deleteOnServer` has succeeded. */
export function eraseAccountAfter(deleteOnServer: () => Promise<void>): Promise<void> {
  const { account } = useSessionStore.getState()
  return expectSessionEnd(async () => {
    await deleteOnServer()
    await continueAsGuest()
    if (!account) return
    useDraftStore.getState().eraseDrafts(account.id)
    await eraseStoredHunterData(account.id)
  })
}
