import type { ReactElement } from 'react'
import { View } from 'react-native'

import { WEAPON_TYPE_LABELS, WEAPON_TYPES, type WeaponType } from '../../../../core/catalog'
import { WeaponGlyph } from '../../../components/art'
import { Touchable } from '../../../components/atoms'
import { Section } from '../../../components/molecules'
import { useTheme } from '../../../theme'

interface WeaponTypePickerProps {
  value: WeaponType | null
  onChange: (type: WeaponType) => void
}

export function WeaponTypePicker({ value, onChange }: WeaponTypePickerProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Section title="Main weapon" detail={value ? WEAPON_TYPE_LABELS[value] : 'Becomes your avatar'}>
      <View role="radiogroup" aria-label="Main weapon" className="-mx-0.5 flex-row flex-wrap">
        {WEAPON_TYPES.map((type) => {
          const isSelected = type === value
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              aria-label={WEAPON_TYPE_LABELS[type]}
              onPress={() => onChange(type)}
              className="w-[14.28%] p-0.5"
            >
              <View
                className={`h-12 items-center justify-center rounded-input border ${isSelected ? 'border-brand bg-brand-wash' : 'border-border bg-surface'}`}
              >
                <WeaponGlyph
                  type={type}
                  size={32}
                  color={isSelected ? colors.brandText : undefined}
                />
              </View>
            </Touchable>
          )
        })}
      </View>
    </Section>
  )
}
