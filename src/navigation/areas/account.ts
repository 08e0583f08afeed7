import { startAccount } from '../../features/account/start-account'
import type { AppArea } from '../app-area'

export const accountArea: AppArea = {
  screens: {},
  start: startAccount,
}
