import Ban from 'lucide-react-native/icons/ban'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import {
  ARMOR_PART_LABELS,
  getArmor,
  listArmorSets,
  type Armor,
  type ArmorSet,
} from '../../../core/catalog'
import { filterByQuery } from '../../../core/catalog/search'
import { ArmorGlyph } from '../../components/art'
import { Card, Chip, Icon, Text, Touchable } from '../../components/atoms'
import { EmptyView, PillTabs, SearchField } from '../../components/molecules'
import { ListPage } from '../../components/templates'
import { setArmorExcluded, useInventoryStore } from '../../features/inventory/inventory-store'
import { NoMatchView } from './NoMatchView'

function PieceToggle({ armor, isExcluded }: { armor: Armor; isExcluded: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isExcluded}
      aria-label={`Exclude ${armor.name}`}
      onPress={() => setArmorExcluded([armor.id], !isExcluded)}
      className="w-1/5 px-0.5"
    >
      <View
        className={`items-center gap-0.5 rounded-input py-1.5 ${isExcluded ? 'bg-danger-wash' : 'bg-transparent'}`}
      >
        {isExcluded ? (
          <Icon source={Ban} size={30} strokeWidth={1.5} tone="danger" />
        ) : (
          <ArmorGlyph part={armor.part} rarity={armor.rarity} size={30} />
        )}
        <Text variant="micro" tone={isExcluded ? 'danger' : 'muted'}>
          {ARMOR_PART_LABELS[armor.part]}
        </Text>
      </View>
    </Touchable>
  )
}

function ArmorSetCard({
  armorSet,
  excludedIds,
}: {
  armorSet: ArmorSet
  excludedIds: ReadonlySet<string>
}): ReactElement {
  const isWholeSetExcluded = armorSet.armorIds.every((id) => excludedIds.has(id))
  const actionLabel = isWholeSetExcluded ? 'Allow set' : 'Exclude set'
  return (
    <Card padding="none" className="px-2 pb-2 pt-1">
      <View className="flex-row items-center gap-2 px-2">
        <Text variant="label" className="flex-1">
          {armorSet.name}
        </Text>
        <Chip
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${armorSet.name}`}
          onPress={() => setArmorExcluded(armorSet.armorIds, !isWholeSetExcluded)}
        />
      </View>
      <View className="flex-row">
        {armorSet.armorIds.map((id, index) => (
          <PieceToggle key={index} armor={getArmor(id)} isExcluded={excludedIds.has(id)} />
        ))}
      </View>
    </Card>
  )
}

function NothingExcludedView(): ReactElement {
  return (
    <EmptyView
      icon={Ban}
      title="Nothing is excluded"
      hint="Tap a piece under All sets to keep it out of the optimizer’s results."
    />
  )
}

export function ExcludedArmorScreen(): ReactElement {
  const excludedIds = new Set(useInventoryStore((inventory) => inventory.excludedArmorIds))
  const [tab, setTab] = useState<'all' | 'excluded'>('all')
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const armorSets = listArmorSets()
    .filter(({ armorIds }) => armorIds.some((id) => tab === 'all' || excludedIds.has(id)))
    .sort((a, b) => b.rarity - a.rarity)

  return (
    <ListPage
      title="Excluded armor"
      subtitle="The optimizer leaves these out"
      toolbar={
        <>
          <SearchField placeholder="Search armor sets" onChangeText={setQuery} />
          <PillTabs
            value={tab}
            onChange={setTab}
            tabs={[
              { value: 'all', label: 'All sets' },
              { value: 'excluded', label: `Excluded · ${excludedIds.size}` },
            ]}
          />
        </>
      }
      data={filterByQuery(armorSets, deferredQuery, 'armor-set')}
      keyExtractor={({ id }) => id}
      scrollResetKey={`${tab}/${deferredQuery}`}
      ListEmptyComponent={deferredQuery === '' ? NothingExcludedView : NoMatchView}
      renderItem={({ item }) => <ArmorSetCard armorSet={item} excludedIds={excludedIds} />}
    />
  )
}
