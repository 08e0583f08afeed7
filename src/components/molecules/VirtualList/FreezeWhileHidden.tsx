import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Freeze } from 'react-freeze'
import { View } from 'react-native'

import { Retained } from '../../atoms'

/**
 * Holds back updates to a list while its screen is covered. If the navigator also takes the screen
 * out of layout, the list is suspended: its rows would measure zero, and it would mount hundreds.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  const [hasWidth, setHasWidth] = useState(true)
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setHasWidth(nativeEvent.layout.width > 0)}
    >
      <Freeze freeze={!isFocused && !hasWidth}>
        <Retained isActive={isFocused}>{children}</Retained>
      </Freeze>
    </View>
  )
}
