import { type ReactElement } from 'react'

import { WEAPON_TYPE_LABELS, WEAPON_TYPES, type WeaponType } from '../../../../core/catalog'
import { WeaponGlyph } from '../../../components/art'
import { Avatar } from '../../../components/cosmetics'
import { Row, RowGroup } from '../../../components/molecules'
import { Select } from '../../../components/organisms'
import { useTheme } from '../../../theme'

const TITLE = 'Main weapon'

interface WeaponTypePickerProps {
  value: WeaponType | null
  onChange: (type: WeaponType | null) => void
}

export function WeaponTypePicker({ value, onChange }: WeaponTypePickerProps): ReactElement {
  const theme = useTheme()
  const options = WEAPON_TYPES.map((type) => ({
    value: type,
    label: WEAPON_TYPE_LABELS[type],
    leading: <WeaponGlyph type={type} size={28} color={theme.colors.brandText} />,
  }))
  return (
    <Select
      title={TITLE}
      options={options}
      value={value}
      onChange={onChange}
      renderTrigger={(openSheet) => (
        <RowGroup>
          <Row
            leading={<Avatar weaponType={value} themeId={theme.id} haloId={null} size={44} />}
            title={TITLE}
            subtitle={value ? WEAPON_TYPE_LABELS[value] : 'Choose one as your avatar'}
            onPress={openSheet}
          />
        </RowGroup>
      )}
    />
  )
}
