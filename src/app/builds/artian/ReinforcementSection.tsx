import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  canAddReinforcement,
  getReinforcementValue,
  listReinforcementOptions,
  type Reinforcement,
} from '../../../../core/builds'
import { getArtianRules, type Weapon } from '../../../../core/catalog'
import { groupBy } from '../../../../core/common/collections'
import { Chip, Text } from '../../../components/atoms'
import { RowGroup, Section } from '../../../components/molecules'
import { ARTIAN_STAT_LABELS } from '../../../features/builds/format'
import { getDisplayedElement } from '../../../features/formatting/equipment'

function describeReinforcement(weapon: Weapon, reinforcement: Reinforcement): string {
  const { kind, level } = reinforcement
  const value = getReinforcementValue(weapon, reinforcement)
  const amount = kind === 'element' ? getDisplayedElement(value) : value
  return `${ARTIAN_STAT_LABELS[kind]} ${level} +${amount}${kind === 'affinity' ? '%' : ''}`
}

interface ReinforcementSectionProps {
  weapon: Weapon
  reinforcements: readonly Reinforcement[]
  onChange: (reinforcements: Reinforcement[]) => void
}

/** An option at its limit is disabled rather than removed, so the others stay under the finger. */
export function ReinforcementSection({
  weapon,
  reinforcements,
  onChange,
}: ReinforcementSectionProps): ReactElement {
  const optionsByKind = groupBy(listReinforcementOptions(weapon, []), ({ kind }) => [kind])
  return (
    <Section
      title="Reinforcements"
      detail={`${reinforcements.length} of ${getArtianRules().reinforcementCount}`}
    >
      <RowGroup>
        {[...optionsByKind].map(([kind, options]) => (
          <View key={kind} className="flex-row flex-wrap items-center justify-between">
            <Text variant="label">{ARTIAN_STAT_LABELS[kind]}</Text>
            <View className="flex-row gap-1">
              {options.map((option) => (
                <Chip
                  key={option.level}
                  label={option.level}
                  accessibilityLabel={`Add ${describeReinforcement(weapon, option)}`}
                  isDisabled={!canAddReinforcement(weapon, reinforcements, option)}
                  onPress={() => onChange([...reinforcements, option])}
                />
              ))}
            </View>
          </View>
        ))}
        <View className="flex-row flex-wrap gap-x-1.5 py-1">
          {reinforcements.length === 0 && (
            <Text tone="muted" className="py-3">
              Tap a level to add each one you rolled.
            </Text>
          )}
          {reinforcements.map((reinforcement, index) => {
            const label = describeReinforcement(weapon, reinforcement)
            return (
              <Chip
                key={index}
                label={label}
                accessibilityLabel={`Remove ${label}`}
                isSelected
                trailingIcon={X}
                onPress={() =>
                  onChange(reinforcements.filter((_, otherIndex) => otherIndex !== index))
                }
              />
            )
          })}
        </View>
      </RowGroup>
    </Section>
  )
}
