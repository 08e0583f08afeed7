import { getServices } from '../../services'
import { callApi, onConnected, onServerEvent, startConnection } from '../connection'
import { startBuildSync } from '../sync/start-build-sync'
import { applyAccount, restoreSession } from './session-store'
import { revokeSignedOutSessions } from './sign-out'

export async function startAccount(): Promise<void> {
  onServerEvent('account.update', applyAccount)
  // On a failure the cached account stays on screen until the next connection.
  onConnected(() => void callApi('getAccount', {}).then(applyAccount, () => {}))
  getServices().network.subscribe((isConnected) => {
    if (isConnected) void revokeSignedOutSessions()
  })
  startConnection()
  // The builds must load even when the session cannot be read.
  await restoreSession().finally(startBuildSync)
}
