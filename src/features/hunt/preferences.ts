import { create } from 'zustand'

import { storedHuntPreferences, type HuntPreferences } from '../../storage/hunt-preferences'

export const useHuntPreferences = create<HuntPreferences>(() => ({
  questId: null,
  region: null,
  soloRank: null,
  acknowledgedTicketId: null,
}))

export async function loadHuntPreferences(): Promise<void> {
  useHuntPreferences.setState((await storedHuntPreferences.read()) ?? {})
}

export function updateHuntPreferences(changes: Partial<HuntPreferences>): void {
  useHuntPreferences.setState(changes)
  storedHuntPreferences
    .write(useHuntPreferences.getState())
    .catch((error: unknown) => console.warn('Saving the hunt preferences failed', error))
}
