import type { ReactElement } from 'react'

import type { DamageType, SkillCategory } from '../../../core/catalog'
import { useTheme } from '../../theme'
import type { ArtProps } from './accessibility'
import { getElementColor, getSkillColor, type ElementOrStatus } from './colors'
import { DuotoneGlyph } from './DuotoneGlyph'
import { DAMAGE_TYPE_SHAPES, ELEMENT_SHAPES } from './shapes/combat'
import { MARKS_SHAPE } from './shapes/equipment'
import { SKILL_SHAPES } from './shapes/skills'

interface StatGlyphProps extends ArtProps {
  /** Overrides the glyph's default color. */
  color?: string
}

export function ElementMark({
  element,
  color,
  ...artProps
}: StatGlyphProps & { element: ElementOrStatus }): ReactElement {
  const { mode } = useTheme()
  const tint = color ?? getElementColor(element, mode)
  return <DuotoneGlyph shape={ELEMENT_SHAPES[element]} color={tint} {...artProps} />
}

export function DamageTypeMark({
  type,
  color,
  ...artProps
}: StatGlyphProps & { type: DamageType }): ReactElement {
  const { colors } = useTheme()
  return (
    <DuotoneGlyph shape={DAMAGE_TYPE_SHAPES[type]} color={color ?? colors.muted} {...artProps} />
  )
}

export function SkillGlyph({
  category,
  color,
  ...artProps
}: StatGlyphProps & { category: SkillCategory }): ReactElement {
  const { mode } = useTheme()
  const tint = color ?? getSkillColor(category, mode)
  return <DuotoneGlyph shape={SKILL_SHAPES[category]} color={tint} {...artProps} />
}

/** The symbol of marks, the app's currency. */
export function MarksGlyph({ color, ...artProps }: StatGlyphProps): ReactElement {
  const { colors } = useTheme()
  return <DuotoneGlyph shape={MARKS_SHAPE} color={color ?? colors.highlightText} {...artProps} />
}
