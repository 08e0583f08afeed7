import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { memo, type ReactElement } from 'react'

import { isCosmeticId } from '../../../core/progression'
import { BANNER_IMAGES } from '../../assets/banners'
import { Text } from '../atoms'
import { BANNER_STYLES, BANNER_TEXT_COLOR } from './styles'

const IMAGE_ASPECT_RATIO = 4
/** The motif fills the end of the image for this many heights, and the name stays clear of it. */
const MOTIF_WIDTH_RATIO = 1.8
const GRADIENT_START = { x: 0, y: 0.5 }
const GRADIENT_END = { x: 1, y: 0.5 }

const SIZES = {
  regular: { height: 24, variant: 'label' },
  medium: { height: 32, variant: 'label' },
  large: { height: 36, variant: 'title' },
} as const

interface NameplateProps {
  name: string
  bannerId: string | null
  size?: keyof typeof SIZES
}

/** A name on one line, on its owner's chat banner if they wear one. */
export const Nameplate = memo(function Nameplate({
  name,
  bannerId,
  size = 'regular',
}: NameplateProps): ReactElement {
  const { height, variant } = SIZES[size]
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: size === 'large',
    className: 'shrink',
  }
  if (!isCosmeticId('banner', bannerId)) {
    return (
      <Text variant={size === 'large' ? 'heading' : variant} {...textProps}>
        {name}
      </Text>
    )
  }

  const { fill, rim } = BANNER_STYLES[bannerId]
  return (
    <LinearGradient
      colors={fill}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={{
        height,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        paddingLeft: height / 3,
        paddingRight: height * MOTIF_WIDTH_RATIO,
        borderRadius: height / 4,
        borderWidth: 1,
        borderColor: rim,
      }}
    >
      <Image
        source={BANNER_IMAGES[bannerId]}
        recyclingKey={bannerId}
        accessibilityLabel=""
        style={{ position: 'absolute', right: 0, height: '100%', aspectRatio: IMAGE_ASPECT_RATIO }}
      />
      <Text variant={variant} style={{ color: BANNER_TEXT_COLOR }} {...textProps}>
        {name}
      </Text>
    </LinearGradient>
  )
})
