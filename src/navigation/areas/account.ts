import { NewAccountScreen } from '../../app/account/sign-in/NewAccountScreen'
import { SignInCodeScreen } from '../../app/account/sign-in/SignInCodeScreen'
import { SignInScreen } from '../../app/account/sign-in/SignInScreen'
import { connectAccount, restoreAccount } from '../../features/account/start-account'
import type { AppArea } from '../app-area'

export const accountArea: AppArea = {
  screens: {
    SignIn: () => SignInScreen,
    SignInCode: () => SignInCodeScreen,
    NewAccount: () => NewAccountScreen,
  },
  start: restoreAccount,
  finishStart: connectAccount,
}
