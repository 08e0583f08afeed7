import { useDeferredValue, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getSkill, listDecorations, type Decoration, type SocketType } from '../../../core/catalog'
import { filterByQuery } from '../../../core/catalog/search'
import { SocketMark } from '../../components/art'
import { Button, Card, Text } from '../../components/atoms'
import { PillTabs, SearchField, Stepper } from '../../components/molecules'
import { ListPage } from '../../components/templates'
import { showToast } from '../../features/feedback/toasts'
import { formatSkillLevels, shortenDecorationName } from '../../features/formatting/equipment'
import { formatCount } from '../../features/formatting/numbers'
import {
  setDecorationCount,
  updateInventory,
  useInventoryStore,
} from '../../features/inventory/inventory-store'
import { NoMatchView } from './NoMatchView'

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'armor', label: 'Armor' },
  { value: 'weapon', label: 'Weapon' },
] as const

/** The count that takes all of the decoration's skills to their caps, and so equals unlimited. */
function getSufficientCount({ skills }: Decoration): number {
  return Math.max(
    ...skills.map(({ skillId, level }) => Math.ceil(getSkill(skillId).maxLevel / level)),
  )
}

function DecorationCountRow({ decoration }: { decoration: Decoration }): ReactElement {
  const count = useInventoryStore((inventory) => inventory.decorationCounts[decoration.id])
  const unlimitedStep = getSufficientCount(decoration) + 1
  return (
    <Card padding="none" className="flex-row items-center gap-2 p-2.5">
      <SocketMark
        size={decoration.size}
        kind={decoration.socketType}
        color={decoration.color}
        width={26}
        label={`Size ${decoration.size} ${decoration.socketType} decoration`}
      />
      <View className="flex-1">
        <Text variant="label">{shortenDecorationName(decoration.name).replace('/', ' / ')}</Text>
        <Text variant="caption" tone="muted">
          {formatSkillLevels(decoration.skills)}
        </Text>
      </View>
      <Stepper
        label={decoration.name}
        value={count ?? unlimitedStep}
        displayValue={count === undefined ? '∞' : undefined}
        min={0}
        max={unlimitedStep}
        onChange={(step) =>
          setDecorationCount([decoration.id], step >= unlimitedStep ? null : step)
        }
      />
    </Card>
  )
}

export function DecorationCountsScreen(): ReactElement {
  const limitedCount = useInventoryStore(
    (inventory) => Object.keys(inventory.decorationCounts).length,
  )
  const [tab, setTab] = useState<SocketType | 'all'>('all')
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const decorations = filterByQuery(
    listDecorations().filter(({ socketType }) => tab === 'all' || socketType === tab),
    deferredQuery,
    'decoration',
  )

  function setListedCounts(count: 0 | null): void {
    const { decorationCounts } = useInventoryStore.getState()
    setDecorationCount(
      decorations.map(({ id }) => id),
      count,
    )
    showToast({
      tone: 'info',
      message: `${formatCount(decorations.length, 'decoration')} changed`,
      action: { label: 'Undo', onPress: () => updateInventory({ decorationCounts }) },
    })
  }

  return (
    <ListPage
      title="Decoration counts"
      subtitle={limitedCount === 0 ? 'All unlimited' : `${limitedCount} limited`}
      toolbar={
        <>
          <SearchField placeholder="Search by name or skill" onChangeText={setQuery} />
          <PillTabs tabs={TABS} value={tab} onChange={setTab} />
        </>
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Set these to 0"
            variant="outline"
            size="compact"
            onPress={() => setListedCounts(0)}
            className="flex-1"
          />
          <Button
            label="Make unlimited"
            variant="outline"
            size="compact"
            onPress={() => setListedCounts(null)}
            className="flex-1"
          />
        </View>
      }
      data={decorations}
      keyExtractor={({ id }) => id}
      scrollResetKey={`${tab}/${deferredQuery}`}
      ListEmptyComponent={NoMatchView}
      renderItem={({ item }) => <DecorationCountRow decoration={item} />}
    />
  )
}
