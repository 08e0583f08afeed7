import { memo, type ReactElement } from 'react'
import { Path } from 'react-native-svg'

import type { ArtProps } from './accessibility'
import { GlyphCanvas } from './GlyphCanvas'
import type { GlyphShape } from './shapes/glyph-shape'

const BODY_OPACITY = 0.22
const STROKE_PROPS = { strokeWidth: 1.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const

interface DuotoneGlyphProps extends ArtProps {
  shape: GlyphShape
  color: string
}

export const DuotoneGlyph = memo(function DuotoneGlyph({
  shape: { body, solid, line, rotationDeg },
  color,
  ...artProps
}: DuotoneGlyphProps): ReactElement {
  const transform = rotationDeg === undefined ? undefined : `rotate(${rotationDeg} 12 12)`
  const strokeProps = { ...STROKE_PROPS, stroke: color, transform }
  return (
    <GlyphCanvas {...artProps}>
      {body && <Path d={body} fill={color} fillOpacity={BODY_OPACITY} {...strokeProps} />}
      {solid && <Path d={solid} fill={color} transform={transform} />}
      {line && <Path d={line} fill="none" {...strokeProps} />}
    </GlyphCanvas>
  )
})
