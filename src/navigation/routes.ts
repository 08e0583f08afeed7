import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

import type { AccountRoutes } from '../app/account/routes'
import type { BuildsRoutes } from '../app/builds/routes'
import type { CardRoutes } from '../app/card/routes'
import type { ChatRoutes } from '../app/chat/routes'
import type { CompendiumRoutes } from '../app/compendium/routes'
import type { HuntRoutes } from '../app/hunt/routes'
import type { InventoryRoutes } from '../app/inventory/routes'
import type { OptimizerRoutes } from '../app/optimizer/routes'
import type { SharingRoutes } from '../app/sharing/routes'
import type { SocialRoutes } from '../app/social/routes'

export type TabRoutes = {
  Builds: undefined
  Compendium: undefined
  Hunt: undefined
  Chat: undefined
  Card: undefined
}

export type AreaRoutes = AccountRoutes &
  BuildsRoutes &
  CardRoutes &
  ChatRoutes &
  CompendiumRoutes &
  HuntRoutes &
  InventoryRoutes &
  OptimizerRoutes &
  SharingRoutes &
  SocialRoutes

export type RootRoutes = AreaRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined }

export type RootNavigation = NativeStackNavigationProp<RootRoutes>

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>
