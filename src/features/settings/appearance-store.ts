import { create } from 'zustand'

import { storedColorMode, type ColorModePreference } from '../../storage/appearance'
import { showToastOnFailure } from '../feedback/toasts'

export const COLOR_MODE_LABELS: Record<ColorModePreference, string> = {
  system: 'Match phone',
  light: 'Light',
  dark: 'Dark',
}

export const useAppearanceStore = create<{ colorMode: ColorModePreference }>(() => ({
  colorMode: 'system',
}))

export async function loadAppearance(): Promise<void> {
  useAppearanceStore.setState({ colorMode: (await storedColorMode.read()) ?? 'system' })
}

export function setColorMode(colorMode: ColorModePreference): void {
  useAppearanceStore.setState({ colorMode })
  showToastOnFailure(storedColorMode.write(colorMode), 'Your choice couldn’t be saved. Try again.')
}
