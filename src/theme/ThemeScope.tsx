import { vars } from 'nativewind'
import { useMemo, type ComponentType, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import type { ColorMode } from './palette'
import { getPalette, ThemeContext, useTheme, type ThemeId } from './theme'

interface ThemeScopeProps extends ViewProps {
  /** Defaults to the enclosing scope's theme. */
  themeId?: ThemeId
  /** Defaults to the enclosing scope's mode. */
  mode?: ColorMode
  Backdrop?: ComponentType
}

/** A view that binds the color roles for its subtree, both as class variables and for `useTheme`. */
export function ThemeScope({
  themeId,
  mode,
  Backdrop,
  style,
  ...viewProps
}: ThemeScopeProps): ReactElement {
  const parent = useTheme()
  const id = themeId ?? parent.id
  const resolvedMode = mode ?? parent.mode
  const theme = useMemo(
    () => ({ id, mode: resolvedMode, colors: getPalette(id, resolvedMode), Backdrop }),
    [id, resolvedMode, Backdrop],
  )
  const variables = useMemo(() => vars(theme.colors), [theme.colors])
  return (
    <ThemeContext.Provider value={theme}>
      <View {...viewProps} style={[variables, style]} />
    </ThemeContext.Provider>
  )
}
