import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import UserRound from 'lucide-react-native/icons/user-round'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { WeaponType } from '../../../core/catalog'
import { isCosmeticId, type CosmeticId } from '../../../core/progression'
import { HALO_IMAGES } from '../../assets/halos'
import { getPalette, resolveThemeId, useTheme } from '../../theme'
import { WeaponGlyph } from '../art'
import { HALO_STYLES } from './styles'
import { useLoopProgress } from './use-loop-progress'

/** Halo images are 144 units wide around a disc of 100. */
const HALO_SIZE_RATIO = 1.44
/** Less than the narrowest gap between an avatar and its neighbor in a list. */
const DEFAULT_HALO_OVERHANG = 4
const HALO_INNER_DISC_RATIO = 0.86
const PLAIN_RIM_RATIO = 0.03
const GLYPH_RATIO = 0.6

interface AvatarProps {
  weaponType: WeaponType | null
  themeId: string | null
  haloId: string | null
  /** The width and height in layout. The disc shrinks to make room for a halo. */
  size: number
  /** How far a halo reaches past each edge, in dp. */
  haloOverhang?: number
  isPlaying?: boolean
}

function Rotating({
  durationMs,
  children,
}: {
  durationMs: number
  children: ReactNode
}): ReactElement {
  const progress = useLoopProgress(durationMs, true)
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-progress.get() * 360}deg` }],
  }))
  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>
}

function HaloImage({
  haloId,
  isPlaying,
}: {
  haloId: CosmeticId<'halo'>
  isPlaying: boolean
}): ReactElement {
  const { rotationMs } = HALO_STYLES[haloId]
  const image = (
    <Image
      source={HALO_IMAGES[haloId]}
      recyclingKey={haloId}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  )
  return isPlaying && rotationMs ? <Rotating durationMs={rotationMs}>{image}</Rotating> : image
}

/** A weapon glyph in the colors of its owner's theme, inside their halo. */
export const Avatar = memo(function Avatar({
  weaponType,
  themeId,
  haloId,
  size,
  haloOverhang = DEFAULT_HALO_OVERHANG,
  isPlaying = false,
}: AvatarProps): ReactElement {
  const { brandWash, brandText } = getPalette(resolveThemeId(themeId), useTheme().mode)
  const hasHalo = isCosmeticId('halo', haloId)
  const haloSize = size + 2 * haloOverhang
  const ringSize = hasHalo ? haloSize / HALO_SIZE_RATIO : size
  const discSize = hasHalo ? ringSize * HALO_INNER_DISC_RATIO : size
  const glyphProps = { size: ringSize * GLYPH_RATIO, color: brandText }

  return (
    <View
      aria-hidden
      className="pointer-events-none items-center justify-center"
      style={{ width: size, height: size }}
    >
      {hasHalo && (
        <LinearGradient
          colors={HALO_STYLES[haloId].ring}
          style={{
            position: 'absolute',
            width: ringSize,
            height: ringSize,
            borderRadius: ringSize / 2,
          }}
        />
      )}
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: discSize,
          height: discSize,
          backgroundColor: brandWash,
          borderColor: brandText,
          borderWidth: hasHalo ? 0 : size * PLAIN_RIM_RATIO,
        }}
      >
        {weaponType ? (
          <WeaponGlyph type={weaponType} {...glyphProps} />
        ) : (
          <UserRound strokeWidth={1.5} {...glyphProps} />
        )}
      </View>
      {hasHalo && (
        <View className="absolute" style={{ width: haloSize, height: haloSize }}>
          <HaloImage haloId={haloId} isPlaying={isPlaying} />
        </View>
      )}
    </View>
  )
})
