import type { SignInMode } from '../../features/account/sign-in-store'

export type AccountRoutes = {
  SignIn: { mode: SignInMode }
  SignInCode: { mode: SignInMode }
  NewAccount: undefined
}

/** The email screen, and on top of it the code screen or the one that replaces it. */
export const SIGN_IN_STACK_DEPTH = 2
