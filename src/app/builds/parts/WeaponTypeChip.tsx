import type { ReactElement } from 'react'

import { WEAPON_TYPE_LABELS, WEAPON_TYPES, type WeaponType } from '../../../../core/catalog'
import { WeaponGlyph } from '../../../components/art'
import { SelectChip } from '../../../components/organisms'

const OPTIONS = [
  { value: null, label: 'All weapons' },
  ...WEAPON_TYPES.map((type) => ({
    value: type,
    label: WEAPON_TYPE_LABELS[type],
    leading: <WeaponGlyph type={type} />,
  })),
]

interface WeaponTypeChipProps {
  label: string
  value: WeaponType | null
  onChange: (value: WeaponType | null) => void
}

export function WeaponTypeChip(props: WeaponTypeChipProps): ReactElement {
  return <SelectChip<WeaponType | null> options={OPTIONS} {...props} />
}
