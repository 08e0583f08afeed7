import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { computeArmorUpgradeCost, computeCraftingCost } from '../../../../core/builds'
import { sumBy } from '../../../../core/common/collections'
import { MaterialGlyph } from '../../../components/art'
import { Text, useDeferredTail } from '../../../components/atoms'
import { Row, RowGroup, Section, StatTile, ToggleRow } from '../../../components/molecules'
import { ScrollPage } from '../../../components/templates'
import { useDraftLoadout } from '../../../features/builds/draft-store'
import { formatInteger } from '../../../features/formatting/numbers'
import type { ScreenProps } from '../../../navigation/routes'
import { MissingEquipmentPage } from '../parts/MissingEquipmentPage'

const ON_SCREEN_MATERIAL_COUNT = 10

function Amount({ count }: { count: number }): ReactElement {
  return (
    <Text variant="subtitle" weight="bold" isTabular>
      ×{count}
    </Text>
  )
}

export function BuildMaterialsScreen({ navigation }: ScreenProps<'BuildMaterials'>): ReactElement {
  const [includesEarlierSteps, setIncludesEarlierSteps] = useState(true)
  const loadout = useDraftLoadout()
  const { zenny, materials, uncraftable } = computeCraftingCost(loadout, includesEarlierSteps)
  const upgradeCost = computeArmorUpgradeCost(loadout)
  const renderedMaterials = useDeferredTail(materials, ON_SCREEN_MATERIAL_COUNT)
  if (materials.length === 0 && uncraftable.length === 0) {
    return (
      <MissingEquipmentPage
        title="Materials"
        hint="Choose some gear to see what it costs to craft."
      />
    )
  }

  return (
    <ScrollPage title="Materials">
      <View className="flex-row gap-2.5">
        <StatTile label="Zenny" tone="accent" value={`${formatInteger(zenny)}z`} />
        <StatTile
          label="Items to gather"
          value={String(sumBy(materials, ({ amount }) => amount))}
        />
      </View>
      <RowGroup>
        <ToggleRow
          title="Craft from scratch"
          subtitle="Includes the earlier steps of the weapon and talisman"
          isChecked={includesEarlierSteps}
          onChange={setIncludesEarlierSteps}
        />
      </RowGroup>
      {materials.length > 0 && (
        <Section title="To gather" detail="Rarest first">
          <RowGroup>
            {renderedMaterials.map(({ material, amount, pieceNames }) => (
              <Row
                key={material.id}
                leading={<MaterialGlyph icon={material.icon} color={material.color} size={30} />}
                title={material.name}
                subtitle={pieceNames.join(', ')}
                trailing={<Amount count={amount} />}
                onPress={() => navigation.navigate('CompendiumEntry', { id: material.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {upgradeCost.points > 0 && (
        <Section title="Armor upgrades" detail="Not in the totals">
          <View className="flex-row gap-2.5">
            <StatTile label="Zenny" tone="accent" value={`${formatInteger(upgradeCost.zenny)}z`} />
            <StatTile label="Sphere points" value={formatInteger(upgradeCost.points)} />
          </View>
          <Text variant="caption" tone="muted">
            Every piece to its highest level. Transcending, and the levels it adds, cost more.
          </Text>
        </Section>
      )}
      {uncraftable.length > 0 && (
        <Section title="No recipe" detail="Not in the totals">
          <RowGroup>
            {uncraftable.map(({ name, count }) => (
              <Row key={name} title={name} trailing={<Amount count={count} />} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollPage>
  )
}
