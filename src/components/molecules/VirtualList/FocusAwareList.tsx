import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useState, type ReactElement, type Ref } from 'react'
import { Freeze } from 'react-freeze'
import { ScrollView, View, type ScrollViewProps } from 'react-native'

import { Retained } from '../../atoms'

/** How far past the viewport rows are kept mounted. */
export const DRAW_DISTANCE_DP = 250

/** Drops a scroll event that arrives after the view has left layout: its offset is always zero. */
function renderScrollView({ onScroll, ...scrollProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      scrollEventThrottle={1}
      {...scrollProps}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.width > 0) onScroll?.(event)
      }}
    />
  )
}

/**
 * A FlashList that takes no updates while its screen is covered. If the navigator also takes the
 * screen out of layout, it is suspended: its rows would measure zero, and it would mount hundreds.
 */
export function FocusAwareList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const isFocused = useIsFocused()
  const [hasWidth, setHasWidth] = useState(true)
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setHasWidth(nativeEvent.layout.width > 0)}
    >
      <Freeze freeze={!isFocused && !hasWidth}>
        <Retained isActive={isFocused}>
          <FlashList
            drawDistance={DRAW_DISTANCE_DP}
            renderScrollComponent={renderScrollView}
            {...listProps}
          />
        </Retained>
      </Freeze>
    </View>
  )
}
