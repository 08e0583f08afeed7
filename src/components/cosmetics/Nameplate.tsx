import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { memo, type ReactElement } from 'react'

import { countCharacters } from '../../../core/contract/text'
import { isCosmeticId } from '../../../core/progression'
import { BANNER_IMAGES } from '../../assets/banners'
import { Text } from '../atoms'
import { BANNER_STYLES, BANNER_TEXT_COLOR } from './styles'

const IMAGE_ASPECT_RATIO = 4
/** The motif fills the end of the image for this many heights, and the name stays clear of it. */
const MOTIF_WIDTH_RATIO = 1.8
const RIM_WIDTH = 1
const GRADIENT_START = { x: 0, y: 0.5 }
const GRADIENT_END = { x: 1, y: 0.5 }

const HEIGHTS = { regular: 24, medium: 32, large: 36 }
/** A longer name in large type would not fit beside the motif on a 320 dp screen. */
const MAX_LARGE_TYPE_CHARACTERS = 14

interface NameplateProps {
  name: string
  bannerId: string | null
  size?: keyof typeof HEIGHTS
}

/** A name, on its owner's chat banner if they wear one. */
export const Nameplate = memo(function Nameplate({
  name,
  bannerId,
  size = 'regular',
}: NameplateProps): ReactElement {
  const height = HEIGHTS[size]
  const isLarge = size === 'large'
  const textProps = {
    variant: isLarge && countCharacters(name) <= MAX_LARGE_TYPE_CHARACTERS ? 'title' : 'label',
    numberOfLines: isLarge ? 2 : 1,
  } as const
  if (!isCosmeticId('banner', bannerId)) return <Text {...textProps}>{name}</Text>

  const { fill, rim } = BANNER_STYLES[bannerId]
  const imageHeight = height - 2 * RIM_WIDTH
  return (
    <LinearGradient
      colors={fill}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={{
        minHeight: height,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        paddingLeft: height / 3,
        paddingRight: height * MOTIF_WIDTH_RATIO,
        borderRadius: height / 4,
        borderWidth: RIM_WIDTH,
        borderColor: rim,
      }}
    >
      <Image
        source={BANNER_IMAGES[bannerId]}
        recyclingKey={bannerId}
        accessibilityLabel=""
        style={{
          position: 'absolute',
          right: 0,
          bottom: 0,
          height: imageHeight,
          width: imageHeight * IMAGE_ASPECT_RATIO,
        }}
      />
      <Text style={{ color: BANNER_TEXT_COLOR }} {...textProps}>
        {name}
      </Text>
    </LinearGradient>
  )
})
