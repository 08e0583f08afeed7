import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import { ConfirmationHost } from '../app/shell/ConfirmationHost'
import { ToastHost } from '../app/shell/ToastHost'
import { ModalHost, SheetPreloader } from '../components/organisms'
import { useTheme } from '../theme'
import { AfterStartUp } from './AfterStartUp'
import { APP_AREAS } from './areas'
import { linking } from './linking'
import { RootStack } from './RootStack'

export function NavigationRoot({ onReady }: { onReady: () => void }): ReactElement {
  const { colors, mode } = useTheme()
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors, mode],
  )
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <ModalHost>
        <RootStack />
        <AfterStartUp>
          {APP_AREAS.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
          <SheetPreloader />
        </AfterStartUp>
        <ConfirmationHost />
      </ModalHost>
      <ToastHost />
    </NavigationContainer>
  )
}
