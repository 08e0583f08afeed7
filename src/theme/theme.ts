import { createContext, useContext, type ComponentType } from 'react'

import { isCosmeticId } from '../../core/progression'
import type { ColorMode, Palette } from './palette'
import palettes from './palettes.json'

export type ThemeId = keyof typeof palettes

interface Theme {
  id: ThemeId
  mode: ColorMode
  colors: Palette
  /** Drawn behind the content of every page. */
  Backdrop?: ComponentType
}

const DEFAULT_THEME_ID: ThemeId = 'whetstone'

/** Falls back to the default for an empty slot, and for a theme that only a later release knows. */
export function resolveThemeId(itemId: string | null | undefined): ThemeId {
  return isCosmeticId('theme', itemId) ? itemId : DEFAULT_THEME_ID
}

export function getPalette(themeId: ThemeId, mode: ColorMode): Palette {
  return palettes[themeId][mode]
}

export const ThemeContext = createContext<Theme>({
  id: DEFAULT_THEME_ID,
  mode: 'light',
  colors: getPalette(DEFAULT_THEME_ID, 'light'),
})

export function useTheme(): Theme {
  return useContext(ThemeContext)
}
