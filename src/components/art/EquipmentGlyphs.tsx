import type { ReactElement } from 'react'

import type { ArmorPart, WeaponType } from '../../../core/catalog'
import { useTheme } from '../../theme'
import type { ArtProps } from './accessibility'
import { getRarityColor } from './colors'
import { DuotoneGlyph } from './DuotoneGlyph'
import { ARMOR_SHAPES, TALISMAN_SHAPE } from './shapes/equipment'
import type { GlyphShape } from './shapes/glyph-shape'
import { WEAPON_SHAPES } from './shapes/weapons'

interface EquipmentGlyphProps extends ArtProps {
  rarity?: number
  /** Overrides the tint of `rarity`. With neither, the glyph takes the muted text color. */
  color?: string
}

function EquipmentGlyph({
  rarity,
  color,
  ...props
}: EquipmentGlyphProps & { shape: GlyphShape }): ReactElement {
  const { mode, colors } = useTheme()
  const defaultColor = rarity === undefined ? colors.muted : getRarityColor(rarity, mode)
  return <DuotoneGlyph color={color ?? defaultColor} {...props} />
}

export function WeaponGlyph({
  type,
  ...props
}: EquipmentGlyphProps & { type: WeaponType }): ReactElement {
  return <EquipmentGlyph shape={WEAPON_SHAPES[type]} {...props} />
}

export function ArmorGlyph({
  part,
  ...props
}: EquipmentGlyphProps & { part: ArmorPart }): ReactElement {
  return <EquipmentGlyph shape={ARMOR_SHAPES[part]} {...props} />
}

export function TalismanGlyph(props: EquipmentGlyphProps): ReactElement {
  return <EquipmentGlyph shape={TALISMAN_SHAPE} {...props} />
}
