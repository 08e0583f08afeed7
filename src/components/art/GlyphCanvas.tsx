import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import { getImageAccessibilityProps, type ArtProps } from './accessibility'

interface GlyphCanvasProps extends ArtProps {
  children: ReactNode
}

/** A square SVG with a 24 by 24 coordinate system. */
export function GlyphCanvas({ size = 24, label, children }: GlyphCanvasProps): ReactElement {
  return (
    <View {...getImageAccessibilityProps(label)}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {children}
      </Svg>
    </View>
  )
}
