import type { LinkingOptions } from '@react-navigation/native'

import type { RootRoutes } from './routes'

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['whetstone://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Builds: '', Compendium: 'compendium', Hunt: 'hunt', Chat: 'chat', Card: 'card' },
      },
      ImportBuild: 'build/:code?',
      HunterCard: 'hunter/:hunterId',
    },
  },
}
