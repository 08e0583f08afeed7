import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { useSessionStore } from '../../features/account/session-store'
import { useAppearanceStore } from '../../features/settings/appearance-store'
import { PageTheme } from './PageTheme'

/** The root theme scope. Both stores load behind the splash screen, so the first frame is right. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorMode = useAppearanceStore((state) => state.colorMode)
  const themeId = useSessionStore((state) => state.account?.equipped.theme ?? null)
  const mode = colorMode === 'system' ? systemMode : colorMode
  return (
    <PageTheme themeId={themeId} mode={mode}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {children}
    </PageTheme>
  )
}
