import type { ComponentType } from 'react'

import type { IconSource } from '../components/atoms'
import type { AreaRoutes, ScreenProps, TabRoutes } from './routes'

export interface TabDefinition {
  name: keyof TabRoutes
  icon: IconSource
  getScreen: () => ComponentType
  /** Drawn at the corner of the tab's icon. */
  Badge?: ComponentType
}

/** What one area contributes to the app. Screens are getters so that they load on first use. */
export interface AppArea {
  screens: { [Name in keyof AreaRoutes]?: () => ComponentType<ScreenProps<Name>> }
  tab?: TabDefinition
  /** Runs once behind the splash screen. It may read storage but must not wait for the network. */
  start?: () => void | Promise<void>
  /** Mounted once, above every screen. */
  Overlay?: ComponentType
}
