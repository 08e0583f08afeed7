import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useEffect } from 'react'

import { scheduleSteps } from '../features/device/schedule-steps'
import { TABS } from './areas'

const PRELOAD_TIMING = { delayMs: 1000 }

/** Renders the other tabs in idle time, since no slide hides the first render of one. */
export function TabPreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  useEffect(() => {
    const steps = TABS.slice(1).map((tab) => () => navigation.preload(tab.name))
    return scheduleSteps(steps, PRELOAD_TIMING)
  }, [navigation])
  return null
}
