import type { ReactElement } from 'react'

import type { IconColor, MaterialIcon } from '../../../core/catalog'
import { useTheme } from '../../theme'
import type { ArtProps } from './accessibility'
import { getIconColor } from './colors'
import { DuotoneGlyph } from './DuotoneGlyph'
import { DECORATION_SHAPE } from './shapes/equipment'
import { MATERIAL_SHAPES } from './shapes/materials'

interface ItemGlyphProps extends ArtProps {
  /** The item's color name in the catalog. */
  color?: IconColor
}

export function DecorationGlyph({ color = 'gray', ...artProps }: ItemGlyphProps): ReactElement {
  const { mode } = useTheme()
  return <DuotoneGlyph shape={DECORATION_SHAPE} color={getIconColor(color, mode)} {...artProps} />
}

export function MaterialGlyph({
  icon,
  color = 'gray',
  ...artProps
}: ItemGlyphProps & { icon: MaterialIcon }): ReactElement {
  const { mode } = useTheme()
  return (
    <DuotoneGlyph shape={MATERIAL_SHAPES[icon]} color={getIconColor(color, mode)} {...artProps} />
  )
}
