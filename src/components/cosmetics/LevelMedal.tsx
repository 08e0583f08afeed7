import { Image } from 'expo-image'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { HALO_IMAGES } from '../../assets/halos'
import { ThemeScope } from '../../theme'
import { Text } from '../atoms'
import { ParticleEffect } from './effects/ParticleEffect'
import { ThemeScene } from './ThemeArt'

const ENTRANCE_SPRING = { duration: 350, dampingRatio: 0.5 }

/** A new level, springing into a laurel under a shower of sparks. Decorative. */
export function LevelMedal({ level }: { level: number }): ReactElement {
  const scale = useSharedValue(0.3)
  useEffect(() => scale.set(withSpring(1, ENTRANCE_SPRING)), [scale])
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <ThemeScope
      aria-hidden
      mode="dark"
      className="h-36 items-center justify-center overflow-hidden rounded-input bg-page"
    >
      <View className="absolute inset-0 opacity-60">
        <ThemeScene />
      </View>
      <ParticleEffect effectId="whetstone-sparks" isPlaying />
      <Animated.View style={entranceStyle}>
        <View className="size-32 items-center justify-center">
          <View className="size-[88px] items-center justify-center rounded-full bg-page">
            <Text variant="display" isFixedSize>
              {level}
            </Text>
          </View>
          <Image
            source={HALO_IMAGES['guild-laurel']}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Animated.View>
    </ThemeScope>
  )
}
