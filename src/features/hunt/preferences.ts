import { create } from 'zustand'

import { storedHuntPreferences, type HuntPreferences } from '../../storage/hunt-preferences'

export const useHuntPreferencesStore = create<HuntPreferences>(() => ({
  questId: null,
  region: null,
  soloRank: null,
  acknowledgedTicketId: null,
}))

export async function loadHuntPreferences(): Promise<void> {
  useHuntPreferencesStore.setState((await storedHuntPreferences.read()) ?? {})
}

export function updateHuntPreferences(changes: Partial<HuntPreferences>): void {
  useHuntPreferencesStore.setState(changes)
  storedHuntPreferences
    .write(useHuntPreferencesStore.getState())
    .catch((error: unknown) => console.warn('Saving the hunt preferences failed', error))
}
