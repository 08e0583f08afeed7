import { getServices } from '../../services'
import { callApi, onConnected, onServerEvent, startConnection } from '../connection'
import { startBuildSync } from '../sync/start-build-sync'
import { applyAccount, replaceAccount, restoreSession, useSessionStore } from './session-store'
import { revokeSignedOutSessions } from './sign-out'

async function refreshAccount(): Promise<void> {
  const cachedAccount = useSessionStore.getState().account
  const account = await callApi('getAccount', {})
  // Unless an event overtook it, the reply is current even with a lower version (a restored backup).
  if (useSessionStore.getState().account === cachedAccount) replaceAccount(account)
  else applyAccount(account)
}

export async function restoreAccount(): Promise<void> {
  // The builds must load even when the session cannot be read.
  await restoreSession().finally(startBuildSync)
}

export function connectAccount(): void {
  onServerEvent('account.update', applyAccount)
  // On a failure the cached account stays on screen until the next connection.
  onConnected(() => void refreshAccount().catch(() => {}))
  getServices().network.subscribe((isConnected) => {
    if (isConnected) void revokeSignedOutSessions()
  })
  startConnection()
}
