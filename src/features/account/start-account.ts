import { callApi, onConnected, onServerEvent, startConnection } from '../connection'
import { applyAccount, restoreSession } from './session-store'

export async function startAccount(): Promise<void> {
  onServerEvent('account.update', applyAccount)
  // On a failure the cached account stays on screen until the next connection.
  onConnected(() => void callApi('getAccount', {}).then(applyAccount, () => {}))
  startConnection()
  await restoreSession()
}
