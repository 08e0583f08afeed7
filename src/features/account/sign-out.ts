import { hasErrorCode } from '../../../core/contract/errors'
import { getServices } from '../../services'
import { eraseStoredHunterData, storedSignedOutTokens } from '../../storage/session'
import { useDraftStore } from '../builds/draft-store'
import { expectSessionEnd } from '../connection'
import { continueAsGuest, useSessionStore } from './session-store'

/** Ends on the server each session that was signed out here. An outage leaves it for next time. */
export async function revokeSignedOutSessions(): Promise<void> {
  for (const token of await storedSignedOutTokens.read()) {
    try {
      await getServices().api.request('signOut', {}, token)
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) return
    }
    const tokens = await storedSignedOutTokens.read()
    await storedSignedOutTokens.write(tokens.filter((storedToken) => storedToken !== token))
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
