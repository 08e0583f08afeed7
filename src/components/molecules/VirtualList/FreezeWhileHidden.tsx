import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Freeze } from 'react-freeze'
import { View } from 'react-native'

/**
 * Suspends a list while the navigator has taken its screen out of layout. Its rows would measure
 * zero, so it would mount hundreds of them to fill the viewport, and lose its scroll position.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  const [hasWidth, setHasWidth] = useState(true)
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setHasWidth(nativeEvent.layout.width > 0)}
    >
      <Freeze freeze={!isFocused && !hasWidth}>{children}</Freeze>
    </View>
  )
}
