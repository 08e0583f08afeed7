import { create } from 'zustand'

import { setSwitch, type DamageSwitches } from '../../../core/builds'
import { storedDamageSwitches } from '../../storage/builds-damage-switches'
import { showToastOnFailure } from '../feedback/toasts'

interface DamageSwitchesState {
  /** Shared by all builds, so that their figures are comparable. */
  switches: DamageSwitches
  loadSwitches: () => Promise<void>
  changeSwitch: (switchId: string, isEnabled: boolean) => void
  resetSwitches: () => void
}

export const useDamageSwitchesStore = create<DamageSwitchesState>((set, get) => {
  function saveSwitches(switches: DamageSwitches): void {
    set({ switches })
    showToastOnFailure(
      storedDamageSwitches.write(switches),
      'Your damage conditions couldn’t be saved.',
    )
  }

  return {
    switches: {},
    loadSwitches: async () => set({ switches: (await storedDamageSwitches.read()) ?? {} }),
    changeSwitch: (switchId, isEnabled) =>
      saveSwitches(setSwitch(get().switches, switchId, isEnabled)),
    resetSwitches: () => saveSwitches({}),
  }
})

export function useDamageSwitches(): DamageSwitches {
  return useDamageSwitchesStore((state) => state.switches)
}
