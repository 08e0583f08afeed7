import '../../global.css'

import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState, type ComponentType } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { AppTheme } from '../app/card/AppTheme'
import { CrashScreen } from '../app/shell/CrashScreen'
import { queryClient } from '../features/connection'
import { NavigationRoot } from '../navigation/NavigationRoot'
import { registerServices, type Services } from '../services'
import { startApp } from './start-app'
import { scheduleWarmUp } from './warm-up'

/** Starts the app on the given services and returns its root component. */
export function createApp(services: Services): ComponentType {
  registerServices(services)
  void preventAutoHideAsync()
  const started = startApp()

  return function App() {
    const [isStarted, setIsStarted] = useState(false)

    useEffect(() => {
      if (isStarted) hideSplashScreen()
      else void started.then(() => setIsStarted(true))
    }, [isStarted])

    useEffect(() => (isStarted ? scheduleWarmUp() : undefined), [isStarted])

    if (!isStarted) return null
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppTheme>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <QueryClientProvider client={queryClient}>
                  <NavigationRoot />
                </QueryClientProvider>
              </ErrorBoundary>
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }
}
