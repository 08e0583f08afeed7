import { useState, type ReactElement } from 'react'

import { Deferred, SlideInScope } from '../components/atoms'
import { AfterStartUp } from './AfterStartUp'

interface ScreenLayoutProps {
  route: { name: string }
  navigation: { isFocused: () => boolean }
  children: ReactElement
}

export function StackScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  if (route.name === 'Tabs') return children
  return (
    <SlideInScope>
      <AfterStartUp>{children}</AfterStartUp>
    </SlideInScope>
  )
}

/** A tab that is preloaded renders in the background, so that it does not delay input. */
export function TabLayout({ route, navigation, children }: ScreenLayoutProps): ReactElement {
  const [isPreloaded] = useState(() => !navigation.isFocused())
  if (route.name === 'Builds') return children
  return <AfterStartUp>{isPreloaded ? <Deferred>{children}</Deferred> : children}</AfterStartUp>
}
