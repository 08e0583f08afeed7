import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { ThemeScope } from '../../theme'

/** The root theme scope. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light'
  return (
    <ThemeScope mode={mode} className="flex-1 overflow-hidden bg-page">
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  )
}
