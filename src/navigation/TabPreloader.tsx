import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useEffect } from 'react'

import { scheduleSteps } from '../features/device/schedule-steps'
import { TABS } from './areas'

/** Renders the tabs in idle time, since no slide hides the first render of one. */
export function TabPreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  useEffect(
    () => scheduleSteps(TABS.map((tab) => () => navigation.preload(tab.name))),
    [navigation],
  )
  return null
}
