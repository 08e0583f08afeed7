import { Image } from 'expo-image'
import { memo, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutRectangle } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { isCosmeticId } from '../../../../core/progression'
import { PARTICLE_IMAGES } from '../../../assets/particles'
import { useLoopProgress } from '../use-loop-progress'
import { createParticles, EFFECT_LOOP_MS, type Particle } from './emitters'

interface ParticleViewProps extends Particle {
  progress: SharedValue<number>
  width: number
  height: number
}

const ParticleView = memo(function ParticleView({
  image,
  motion,
  size,
  lifetimesPerLoop,
  initialAge,
  spread,
  variation,
  progress,
  width,
  height,
}: ParticleViewProps): ReactElement {
  const poseStyle = useAnimatedStyle(() => {
    const age = (initialAge + progress.get() * lifetimesPerLoop) % 1
    const pose = motion({ age, spread, variation, width, height })
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: pose.x - size / 2 },
        { translateY: pose.y - size / 2 },
        { rotate: `${pose.rotationDeg ?? 0}deg` },
        { scaleX: pose.scaleX ?? 1 },
        { scaleY: pose.scaleY ?? 1 },
      ],
    }
  })
  return (
    <Animated.View style={[{ position: 'absolute', width: size, height: size }, poseStyle]}>
      <Image
        source={PARTICLE_IMAGES[image]}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
})

interface ParticleEffectProps {
  effectId: string | null
  /** When false, the effect is a still picture that does no work. */
  isPlaying: boolean
  /** The share of particles to draw, for an area smaller than a card. */
  density?: number
}

/** Fills its parent. One shared value drives every particle, so React renders nothing per frame. */
export function ParticleEffect({
  effectId,
  isPlaying,
  density,
}: ParticleEffectProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null)
  const particles = useMemo(
    () => (isCosmeticId('effect', effectId) ? createParticles(effectId, density) : []),
    [effectId, density],
  )
  const progress = useLoopProgress(EFFECT_LOOP_MS, isPlaying && particles.length > 0)

  return (
    <View
      testID="particle-effect"
      className="pointer-events-none absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout &&
        particles.map((particle, index) => (
          <ParticleView
            key={`${effectId}:${index}`}
            {...particle}
            progress={progress}
            width={layout.width}
            height={layout.height}
          />
        ))}
    </View>
  )
}
