import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getImageAccessibilityProps, type ArtProps } from './accessibility'

interface SquareImageProps extends ArtProps {
  source: number
  /** Changing it clears the image, so a recycled list row never shows the previous row's. */
  recyclingKey?: string
}

export function SquareImage({ size = 48, label, ...imageProps }: SquareImageProps): ReactElement {
  return (
    <View {...getImageAccessibilityProps(label)}>
      <Image {...imageProps} accessibilityLabel="" style={{ width: size, height: size }} />
    </View>
  )
}
