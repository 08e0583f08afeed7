import type { ReactElement } from 'react'

import { ARMOR_PARTS, findMonster, WEAPON_ELEMENTS, WEAPON_TYPES } from '../../../../core/catalog'
import { ArmorGlyph, ElementMark, MonsterEmblem, WeaponGlyph } from '../../../components/art'

function isOneOf<T extends string>(values: readonly T[], value: string): value is T {
  return values.some((candidate) => candidate === value)
}

/** The picture of a filter value, for the values that have one. */
export function FilterOptionGlyph({ value }: { value: string }): ReactElement | null {
  if (isOneOf(WEAPON_TYPES, value)) return <WeaponGlyph type={value} />
  if (isOneOf(WEAPON_ELEMENTS, value)) return <ElementMark element={value} />
  if (isOneOf(ARMOR_PARTS, value)) return <ArmorGlyph part={value} />
  return findMonster(value) ? <MonsterEmblem monsterId={value} size={32} /> : null
}
