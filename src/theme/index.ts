export type { ColorMode } from './palette'
export { getPalette, resolveThemeId, useTheme, type ThemeId } from './theme'
export { ThemeScope } from './ThemeScope'
