export type { ColorMode, ColorRole, Palette } from './palette'
export {
  DEFAULT_THEME_ID,
  getPalette,
  resolveThemeId,
  useTheme,
  type Theme,
  type ThemeId,
} from './theme'
export { ThemeScope } from './ThemeScope'
