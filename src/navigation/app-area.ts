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

/** It may read storage but must not wait for the network. */
export type StartStep = () => void | Promise<void>

/** What one area contributes to the app. Screens are getters so that they load on first use. */
export interface AppArea {
  screens: { [Name in keyof AreaRoutes]?: () => ComponentType<ScreenProps<Name>> }
  tab?: TabDefinition
  /** Loads what the landing screen shows, behind the splash screen. */
  start?: StartStep
  /** Runs once the landing screen is drawn, before any other screen, badge or overlay renders. */
  finishStart?: StartStep
  /** Mounted once, above every screen. */
  Overlay?: ComponentType
}
