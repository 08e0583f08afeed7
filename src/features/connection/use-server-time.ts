import { useSyncExternalStore } from 'react'

import { MINUTE_MS } from '../../../core/common/time'
import { getServerTime } from '.'

const POLL_INTERVAL_MS = 500

/** Polling also picks up a corrected clock offset, and the time spent in the background. */
function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** The server's clock, rounded down to `intervalMs`. The caller renders once per interval. */
export function useServerTime(intervalMs = MINUTE_MS): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getServerTime() / intervalMs) * intervalMs,
  )
}
