import { NewAccountScreen } from '../../app/account/NewAccountScreen'
import { SignInCodeScreen } from '../../app/account/SignInCodeScreen'
import { SignInScreen } from '../../app/account/SignInScreen'
import { startAccount } from '../../features/account/start-account'
import type { AppArea } from '../app-area'

export const accountArea: AppArea = {
  screens: {
    SignIn: () => SignInScreen,
    SignInCode: () => SignInCodeScreen,
    NewAccount: () => NewAccountScreen,
  },
  start: startAccount,
}
