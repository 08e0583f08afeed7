import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'

import { getImageAccessibilityProps, type ArtProps } from './accessibility'

export const GLYPH_UNITS = 24

const styles = StyleSheet.create({ canvas: { flexShrink: 0 } })

interface GlyphCanvasProps extends ArtProps {
  /** Defaults to a square. */
  widthUnits?: number
  children: ReactNode
}

/** An SVG that is `size` dp and `GLYPH_UNITS` units high. */
export function GlyphCanvas({
  size = 24,
  widthUnits = GLYPH_UNITS,
  label,
  children,
}: GlyphCanvasProps): ReactElement {
  const canvas = (
    <Svg
      aria-hidden
      width={(size * widthUnits) / GLYPH_UNITS}
      height={size}
      viewBox={`0 0 ${widthUnits} ${GLYPH_UNITS}`}
      style={styles.canvas}
    >
      {children}
    </Svg>
  )
  return label === undefined ? canvas : <View {...getImageAccessibilityProps(label)}>{canvas}</View>
}
