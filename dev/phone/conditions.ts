import { create } from 'zustand'

import { ApiError } from '../../core/contract/errors'
import type { Unsubscribe } from '../../src/native/ports'
import type { Services } from '../../src/services'

const AIRPLANE_MODE_KEY = 'airplane-mode'

interface PhoneConditions {
  isOffline: boolean
  isBackground: boolean
}

/** What the panel and the browser tests simulate on top of the device's real state. */
export const usePhoneConditions = create<PhoneConditions>(() => ({
  isOffline: false,
  isBackground: false,
}))

interface Monitor {
  subscribe(listener: (value: boolean) => void): Unsubscribe
}

/** A monitor that reports false while `condition` is on, and otherwise what `monitor` reports. */
function overrideMonitor(monitor: Monitor, condition: keyof PhoneConditions): Monitor {
  return {
    subscribe(listener) {
      let realValue = true
      const report = (): void => listener(realValue && !usePhoneConditions.getState()[condition])
      const subscriptions = [
        monitor.subscribe((value) => {
          realValue = value
          report()
        }),
        usePhoneConditions.subscribe((state, previous) => {
          if (state[condition] !== previous[condition]) report()
        }),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}

export function applyPhoneConditions(services: Services): Services {
  const { api, network, appState } = services
  return {
    ...services,
    network: overrideMonitor(network, 'isOffline'),
    appState: {
      ...overrideMonitor(appState, 'isBackground'),
      isForeground: () => appState.isForeground() && !usePhoneConditions.getState().isBackground,
    },
    api: {
      request: (name, input, token) =>
        usePhoneConditions.getState().isOffline
          ? Promise.reject(new ApiError('unavailable'))
          : api.request(name, input, token),
    },
  }
}

/** Keeps airplane mode across a reload of the tab, so that an offline start can be tried. */
export function persistAirplaneMode(): void {
  usePhoneConditions.setState({ isOffline: sessionStorage.getItem(AIRPLANE_MODE_KEY) === 'true' })
  usePhoneConditions.subscribe(({ isOffline }) =>
    sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isOffline)),
  )
}

/** Lets a browser test set conditions by dispatching a `phone-conditions` event on the window. */
export function listenForConditionEvents(): void {
  window.addEventListener('phone-conditions', (event) => {
    usePhoneConditions.setState((event as CustomEvent<Partial<PhoneConditions>>).detail)
  })
}
