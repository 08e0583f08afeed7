import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactElement } from 'react'

import { WelcomeScreen } from '../app/account/WelcomeScreen'
import { useSessionStore } from '../features/account/session-store'
import { AfterStartUp } from './AfterStartUp'
import { APP_AREAS, TABS } from './areas'
import { FloatingTabBar } from './FloatingTabBar'
import type { AreaRoutes, RootRoutes, TabRoutes } from './routes'
import { StackScreenLayout, TabLayout } from './ScreenLayouts'
import { TabPreloader } from './TabPreloader'

const Tab = createBottomTabNavigator<TabRoutes>()
const Stack = createNativeStackNavigator<RootRoutes>()

/** `AppArea` checks each screen against its route; `Object.entries` erases that pairing. */
type ScreenEntry = [keyof AreaRoutes, () => ComponentType]

function Tabs(): ReactElement {
  // Welcome takes the place of the tabs, so a deep link still opens on top of it.
  if (useSessionStore((state) => state.status === 'welcome')) return <WelcomeScreen />
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <TabLayout {...props} />}
      tabBar={(props) => (
        <>
          <FloatingTabBar {...props} />
          <AfterStartUp>
            <TabPreloader navigation={props.navigation} />
          </AfterStartUp>
        </>
      )}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} getComponent={tab.getScreen} />
      ))}
    </Tab.Navigator>
  )
}

export function RootStack(): ReactElement {
  const screens = APP_AREAS.flatMap((area) => Object.entries(area.screens) as ScreenEntry[])
  return (
    <Stack.Navigator
      screenLayout={(props) => <StackScreenLayout {...props} />}
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {screens.map(([name, getScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Stack.Navigator>
  )
}
