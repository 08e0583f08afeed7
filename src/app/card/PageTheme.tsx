import type { ReactElement, ReactNode } from 'react'

import { ThemeWallpaper } from '../../components/cosmetics'
import { resolveThemeId, ThemeScope, type ColorMode } from '../../theme'

interface PageThemeProps {
  themeId: string | null
  mode?: ColorMode
  children: ReactNode
}

/** Gives the pages inside it a theme's colors and backdrop. */
export function PageTheme({ themeId, mode, children }: PageThemeProps): ReactElement {
  return (
    <ThemeScope
      themeId={resolveThemeId(themeId)}
      mode={mode}
      Backdrop={ThemeWallpaper}
      className="flex-1 overflow-hidden bg-page"
    >
      {children}
    </ThemeScope>
  )
}
