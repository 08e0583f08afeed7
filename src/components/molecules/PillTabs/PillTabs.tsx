import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text, Touchable } from '../../atoms'
import { ChipRow } from '../ChipRow/ChipRow'

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function PillTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: PillTabsProps<Value>): ReactElement {
  return (
    <ChipRow>
      <View role="tablist" className="flex-row">
        {tabs.map((tab) => {
          const isSelected = tab.value === value
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              className="justify-center"
            >
              <View
                className={`items-center rounded-full px-2 py-1.5 min-[375px]:px-3 ${isSelected ? 'bg-brand-wash' : 'bg-transparent'}`}
              >
                <Text variant="label" tone={isSelected ? 'brand' : 'muted'}>
                  {tab.label}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </View>
    </ChipRow>
  )
}
