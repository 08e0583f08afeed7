import { getServices } from '../../services'
import { getStoredSyncCursor } from '../../storage/sync-cursor'
import { useSessionStore, watchUserId } from '../account/session-store'
import { useBuildsStore } from '../builds/builds-store'
import { onConnected, onServerEvent, useConnectionStore } from '../connection'
import { showToast } from '../feedback/toasts'
import { describeRejectedBuilds } from './error-messages'
import { syncBuilds } from './sync-builds'

const RETRY_DELAY_MS = 30_000

let isSyncing = false
let isSyncRequested = false
let retryTimer: ReturnType<typeof setTimeout> | undefined
let rejectedIds = new Set<string>()
let reportedCount = 0

function reportRejectedBuilds(): void {
  const hasNewRejections = rejectedIds.size > reportedCount
  reportedCount = rejectedIds.size
  if (!hasNewRejections) return
  const builds = useBuildsStore.getState().builds.filter(({ id }) => rejectedIds.has(id))
  if (builds.length > 0)
    showToast({ tone: 'error', message: describeRejectedBuilds(builds.length) })
}

async function syncSignedInHunter(): Promise<void> {
  const { account, token } = useSessionStore.getState()
  const { status, clockOffsetMs } = useConnectionStore.getState()
  if (!account || status !== 'online' || useBuildsStore.getState().status !== 'ready') return
  await syncBuilds({
    userId: account.id,
    buildsStore: useBuildsStore,
    cursor: getStoredSyncCursor(account.id),
    clockOffsetMs,
    rejectedIds,
    // Bound to this token, so that a sync which outlives its session cannot write to the next one.
    call: (name, input) => getServices().api.request(name, input, token),
  })
}

async function runRequestedSyncs(): Promise<void> {
  isSyncing = true
  while (isSyncRequested) {
    isSyncRequested = false
    clearTimeout(retryTimer)
    await syncSignedInHunter().catch(() => {
      retryTimer = setTimeout(requestSync, RETRY_DELAY_MS)
    })
    reportRejectedBuilds()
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
  watchUserId((userId) => {
    rejectedIds = new Set()
    reportedCount = 0
    void useBuildsStore.getState().loadBuilds(userId)
  })
}
