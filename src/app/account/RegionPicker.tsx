import type { ReactElement } from 'react'
import { View } from 'react-native'

import { REGION_NAMES, REGIONS, type Region } from '../../../core/contract/hunter'
import { Text, Touchable } from '../../components/atoms'
import { FieldMessage } from '../../components/molecules'

interface RegionPickerProps {
  value: Region | undefined
  error?: string
  onChange: (region: Region) => void
}

export function RegionPicker({ value, error, onChange }: RegionPickerProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Home region</Text>
      <View role="radiogroup" aria-label="Home region" className="flex-row flex-wrap gap-2">
        {REGIONS.map((region) => {
          const isSelected = region === value
          return (
            <Touchable
              key={region}
              role="radio"
              aria-checked={isSelected}
              aria-label={REGION_NAMES[region]}
              onPress={() => onChange(region)}
              className={`grow basis-[30%] items-center justify-center rounded-input border px-1 py-2 ${isSelected ? 'border-brand bg-brand-wash' : 'border-border-strong bg-surface'}`}
            >
              <Text variant="subtitle" tone={isSelected ? 'brand' : 'default'}>
                {region}
              </Text>
              <Text variant="micro" tone={isSelected ? 'brand' : 'muted'} className="text-center">
                {REGION_NAMES[region]}
              </Text>
            </Touchable>
          )
        })}
      </View>
      <FieldMessage error={error} hint="Where you usually look for parties. Change it any time." />
    </View>
  )
}
