import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'

const WAKE_LOCK_TAG = 'search'

/** Unlike the library's `useKeepAwake`, it can be switched off, and tolerates a refused wake lock. */
export function useWakeLock(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => {})
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => {})
  }, [isActive])
}
