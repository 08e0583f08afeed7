import { create } from 'zustand'

import type { Unsubscribe } from '../../native/ports'

interface ConnectionState {
  /** 'connecting' is a first attempt. After a failure the status is 'offline' until one succeeds. */
  status: 'signedOut' | 'connecting' | 'online' | 'offline' | 'banned'
  /** Incremented whenever server state must be fetched again and channels joined again. */
  epoch: number
  /** The server's clock minus this phone's. */
  clockOffsetMs: number
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'signedOut',
  epoch: 0,
  clockOffsetMs: 0,
}))

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline')
}

/** The current time on the server's clock, for countdowns to its deadlines. */
export function getServerTime(): number {
  return Date.now() + useConnectionStore.getState().clockOffsetMs
}

/** Calls `listener` now if online, then after each reconnection, foregrounding and `resync`. */
export function onConnected(listener: () => void): Unsubscribe {
  if (useConnectionStore.getState().status === 'online') listener()
  return useConnectionStore.subscribe((state, previous) => {
    if (state.epoch !== previous.epoch) listener()
  })
}
