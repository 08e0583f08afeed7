import type { RouteInput, RouteName, RouteOutput } from '../../../core/contract'
import { ApiError, hasErrorCode } from '../../../core/contract/errors'
import { getServices } from '../../services'
import { applyAccount, continueAsGuest, useSessionStore } from '../account/session-store'
import { showToast } from '../feedback/toasts'
import { describeError } from './describe-error'

let isRefusalExpected = false

/** Runs `work`, which ends the session on purpose, without reporting that end as a sign-out. */
export async function expectSessionEnd(work: () => Promise<void>): Promise<void> {
  isRefusalExpected = true
  try {
    await work()
  } finally {
    isRefusalExpected = false
  }
}

/**
 * Signs out if `error` is the server's refusal of the current token. An outage never signs out, nor
 * does a ban: the hunter can still export or delete their account.
 */
export async function handleSessionRefusal(error: unknown, token: string | null): Promise<void> {
  if (isRefusalExpected || !token || token !== useSessionStore.getState().token) return
  // On a failure, the next refusal fetches the account again.
  if (hasErrorCode(error, 'banned')) return callApi('getAccount', {}).then(applyAccount, () => {})
  if (!hasErrorCode(error, 'unauthorized')) return
  showToast({ tone: 'error', message: describeError(error) })
  // A token that stays stored is refused again after the next start.
  await continueAsGuest().catch((storageError: unknown) =>
    console.warn('Removing the refused session failed', storageError),
  )
}

/** Calls a route as the signed-in hunter. Rejects with an `ApiError`. */
export async function callApi<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
): Promise<RouteOutput<Name>> {
  const { token } = useSessionStore.getState()
  try {
    const output = await getServices().api.request(name, input, token)
    // A reply that outlived its session must not reach the next hunter's stores.
    if (token !== useSessionStore.getState().token) throw new ApiError('unauthorized')
    return output
  } catch (error) {
    await handleSessionRefusal(error, token)
    throw error
  }
}
