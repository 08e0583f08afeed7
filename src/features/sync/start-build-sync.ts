import { hasErrorCode } from '../../../core/contract/errors'
import { getServices } from '../../services'
import { getStoredSyncCursor } from '../../storage/sync-cursor'
import { useSessionStore, watchUserId } from '../account/session-store'
import { useBuildsStore } from '../builds/builds-store'
import { onConnected, onServerEvent, showErrorToast, useConnectionStore } from '../connection'
import { syncBuilds } from './sync-builds'

const RETRY_DELAY_MS = 30_000

let isSyncing = false
let isSyncRequested = false
let retryTimer: ReturnType<typeof setTimeout> | undefined

async function syncSignedInHunter(): Promise<void> {
  const { account, token } = useSessionStore.getState()
  const { status, clockOffsetMs } = useConnectionStore.getState()
  if (!account || status !== 'online' || useBuildsStore.getState().status !== 'ready') return
  await syncBuilds({
    userId: account.id,
    buildsStore: useBuildsStore,
    cursor: getStoredSyncCursor(account.id),
    clockOffsetMs,
    // Bound to this token, so that a sync which outlives its session cannot write to the next one.
    call: (name, input) => getServices().api.request(name, input, token),
  })
}

async function runRequestedSyncs(): Promise<void> {
  isSyncing = true
  while (isSyncRequested) {
    isSyncRequested = false
    clearTimeout(retryTimer)
    await syncSignedInHunter().catch((error: unknown) => {
      if (hasErrorCode(error, 'build_limit_reached')) showErrorToast(error)
      else retryTimer = setTimeout(requestSync, RETRY_DELAY_MS)
    })
  }
  isSyncing = false
}

/** Requests made during a sync are merged into one more run. */
function requestSync(): void {
  isSyncRequested = true
  if (!isSyncing) void runRequestedSyncs()
}

/** Keeps the builds store on the current hunter's builds, and those in step with the server. */
export function startBuildSync(): void {
  useBuildsStore.subscribe(({ status, records }, previous) => {
    if (status !== previous.status || [...records.values()].some(({ isDirty }) => isDirty))
      requestSync()
  })
  onConnected(requestSync)
  onServerEvent('builds.update', requestSync)
  watchUserId((userId) => void useBuildsStore.getState().loadBuilds(userId))
}
