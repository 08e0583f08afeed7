import { randomUUID } from 'expo-crypto'
import type { InferType } from 'yup'
import { create } from 'zustand'

import type { newAccountFormSchema } from '../../../core/contract/accounts'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { callApi } from '../connection'
import { showToast } from '../feedback/toasts'
import { beginSession } from './session-store'

export type SignInMode = 'signUp' | 'signIn'

interface SignInState {
  email: string
  attemptId: string | null
  /** Proves the verified address while a new hunter chooses a name. */
  pendingToken: string | null
}

export const useSignInStore = create<SignInState>(() => ({
  email: '',
  attemptId: null,
  pendingToken: null,
}))

async function finishSignIn(token: string, account: Account, greeting: string): Promise<void> {
  await beginSession({ token, account })
  useSignInStore.setState({ attemptId: null, pendingToken: null })
  showToast({ tone: 'success', message: `${greeting}, ${account.displayName}` })
}

export async function requestCode(mode: SignInMode, email: string): Promise<void> {
  const attemptId = randomUUID()
  await callApi(mode, { email, attemptId })
  useSignInStore.setState({ email, attemptId, pendingToken: null })
}

export async function submitCode(code: string): Promise<'signedIn' | 'needsAccount'> {
  const { attemptId } = useSignInStore.getState()
  if (!attemptId) throw new ApiError('code_expired')
  const { token, account } = await callApi('verifyCode', {
    attemptId,
    requestId: randomUUID(),
    code,
  })
  if (!account) {
    useSignInStore.setState({ pendingToken: token })
    return 'needsAccount'
  }
  await finishSignIn(token, account, 'Welcome back')
  return 'signedIn'
}

export async function submitNewAccount(
  fields: InferType<typeof newAccountFormSchema>,
): Promise<void> {
  const token = useSignInStore.getState().pendingToken
  if (!token) throw new ApiError('code_expired')
  await finishSignIn(token, await callApi('createAccount', { ...fields, token }), 'Welcome')
}
