import { useSyncExternalStore } from 'react'

import { getServices } from '../../services'

function subscribeToAppState(listener: () => void): () => void {
  return getServices().appState.subscribe(listener)
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => getServices().appState.isForeground())
}
