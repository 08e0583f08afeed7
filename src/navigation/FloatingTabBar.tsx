import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useState, type ReactElement } from 'react'
import { View, type LayoutRectangle } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { Icon, Text, Touchable } from '../components/atoms'
import { TAB_BAR_HEIGHT, useBottomInset } from '../components/templates'
import { useTheme } from '../theme'
import { AfterStartUp } from './AfterStartUp'
import { TABS } from './areas'

const SLIDE_DURATION_MS = 240

function SelectionPill({ x, width }: LayoutRectangle): ReactElement {
  const { colors } = useTheme()
  const slideStyle = useAnimatedStyle(() => {
    const timing = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }
    return { width: withTiming(width, timing), transform: [{ translateX: withTiming(x, timing) }] }
  })
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          height: '100%',
          borderRadius: TAB_BAR_HEIGHT,
          backgroundColor: colors.raised,
        },
        slideStyle,
      ]}
    />
  )
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { colors } = useTheme()
  const bottomInset = useBottomInset()
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({})
  const selectedLayout = tabLayouts[state.index]

  function recordLayout(index: number, layout: LayoutRectangle): void {
    // A covered screen reports zero width, which would replay the slide on return.
    if (layout.width > 0) setTabLayouts((layouts) => ({ ...layouts, [index]: layout }))
  }

  if (isKeyboardVisible) return null
  return (
    <View
      className="absolute w-[94%] max-w-[420px] self-center rounded-full border border-border bg-surface p-[3px]"
      style={{
        bottom: bottomInset,
        height: TAB_BAR_HEIGHT,
        boxShadow: `0 4px 16px ${colors.shadow}`,
      }}
    >
      <View role="tablist" className="flex-1 flex-row">
        {selectedLayout && <SelectionPill {...selectedLayout} />}
        {TABS.map(({ name, icon, Badge }, index) => {
          const isSelected = index === state.index
          const tone = isSelected ? 'brand' : 'muted'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              onLayout={(event) => recordLayout(index, event.nativeEvent.layout)}
              className="grow items-center justify-center gap-1"
            >
              <View className="w-11 items-center">
                <Icon source={icon} size={23} strokeWidth={isSelected ? 2.25 : 1.5} tone={tone} />
              </View>
              <Text variant="micro" weight="semibold" tone={tone} isFixedSize>
                {name}
              </Text>
              {Badge && (
                <View className="absolute left-1/2 top-0 min-w-7 items-center">
                  <AfterStartUp>
                    <Badge />
                  </AfterStartUp>
                </View>
              )}
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
