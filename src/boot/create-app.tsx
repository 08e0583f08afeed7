import '../../global.css'

import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState, type ComponentType } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { memoize } from '../../core/common/memoize'
import { AppTheme } from '../app/card/AppTheme'
import { CrashScreen } from '../app/shell/CrashScreen'
import { queryClient } from '../features/connection'
import { scheduleSteps } from '../features/device/schedule-steps'
import { IsStartUpCompleteContext } from '../navigation/AfterStartUp'
import { NavigationRoot } from '../navigation/NavigationRoot'
import { registerServices, type Services } from '../services'
import { finishAppStart, startApp } from './start-app'
import { scheduleWarmUp } from './warm-up'

const FINISH_START_TIMING = { delayMs: 0, timeoutMs: 1000 }

/** Starts the app on the given services and returns its root component. */
export function createApp(services: Services): ComponentType {
  registerServices(services)
  void preventAutoHideAsync()
  const started = startApp()
  // Android mounts the root again when it recreates the activity.
  const finishStartOnce = memoize(finishAppStart)

  return function App() {
    const [isStarted, setIsStarted] = useState(false)
    const [isStartUpComplete, setIsStartUpComplete] = useState(false)

    useEffect(() => void started.then(() => setIsStarted(true)), [])

    useEffect(() => (isStartUpComplete ? scheduleWarmUp() : undefined), [isStartUpComplete])

    function handleFirstScreenReady(): void {
      hideSplashScreen()
      const finishStart = (): Promise<void> =>
        finishStartOnce().then(() => setIsStartUpComplete(true))
      scheduleSteps([finishStart], FINISH_START_TIMING)
    }

    if (!isStarted) return null
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppTheme>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
                <QueryClientProvider client={queryClient}>
                  <IsStartUpCompleteContext value={isStartUpComplete}>
                    <NavigationRoot onReady={handleFirstScreenReady} />
                  </IsStartUpCompleteContext>
                </QueryClientProvider>
              </ErrorBoundary>
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }
}
