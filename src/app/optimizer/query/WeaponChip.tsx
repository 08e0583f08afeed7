import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement } from 'react'

import { findWeapon, WEAPON_TYPE_LABELS, WEAPON_TYPES } from '../../../../core/catalog'
import { WeaponGlyph } from '../../../components/art'
import { Chip } from '../../../components/atoms'
import { Select, type SheetOption } from '../../../components/organisms'
import type { WeaponChoice } from '../../../features/optimizer/use-search-request'

interface WeaponChipProps {
  choice: WeaponChoice
  editorWeaponId: string | null
  onChange: (choice: WeaponChoice) => void
}

export function WeaponChip({ choice, editorWeaponId, onChange }: WeaponChipProps): ReactElement {
  const weapon = findWeapon(editorWeaponId ?? '')
  const label = choice === 'kept' ? (weapon?.name ?? '') : WEAPON_TYPE_LABELS[choice]

  const options = WEAPON_TYPES.map((type): SheetOption<WeaponChoice> => ({
    value: type,
    label: `Any ${WEAPON_TYPE_LABELS[type].toLowerCase()}`,
    leading: <WeaponGlyph type={type} />,
  }))
  if (weapon) {
    options.sort(
      (left, right) => Number(right.value === weapon.type) - Number(left.value === weapon.type),
    )
    options.unshift({
      value: 'kept',
      label: `Keep ${weapon.name}`,
      description: 'The weapon in your build',
      leading: <WeaponGlyph type={weapon.type} rarity={weapon.rarity} />,
    })
  }

  return (
    <Select
      title="Weapon"
      options={options}
      value={choice}
      onChange={onChange}
      renderTrigger={(openSheet) => (
        <Chip
          label={label}
          accessibilityLabel={`Weapon: ${label}`}
          leading={
            choice === 'kept' &&
            weapon && <WeaponGlyph type={weapon.type} rarity={weapon.rarity} size={16} />
          }
          trailingIcon={ChevronDown}
          onPress={openSheet}
        />
      )}
    />
  )
}
