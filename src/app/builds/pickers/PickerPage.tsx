import { useNavigation } from '@react-navigation/native'
import SearchX from 'lucide-react-native/icons/search-x'
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'

import type { Loadout } from '../../../../core/builds'
import { ChipRow, EmptyView, SearchField } from '../../../components/molecules'
import { ListPage, type PageProps } from '../../../components/templates'
import { computeFigures } from '../../../features/builds/comparison'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { useDraftStore } from '../../../features/builds/draft-store'
import {
  DEFAULT_PICKER_FILTERS,
  filterPickerOptions,
  sortPickerOptions,
  type PickerFilters,
  type PickerItemKind,
} from '../../../features/builds/picker-filters'
import type { PickerOption } from '../../../features/builds/picker-options'
import { PickerFilterChips } from './PickerFilterChips'
import { PickerOptionCard } from './PickerOptionCard'

interface PickerPageProps extends Pick<PageProps, 'title' | 'subtitle' | 'actions'> {
  itemKind: PickerItemKind
  /** The loadout that `options` would change. */
  loadout: Loadout
  options: readonly PickerOption[]
  leadingChip?: ReactNode
  /** Present while `leadingChip` narrows `options`. */
  onClearLeadingChip?: () => void
}

export function PickerPage({
  itemKind,
  loadout,
  options,
  leadingChip,
  onClearLeadingChip,
  ...headerProps
}: PickerPageProps): ReactElement {
  const navigation = useNavigation()
  const switches = useDamageSwitches()
  const [filters, setFilters] = useState(DEFAULT_PICKER_FILTERS)
  const appliedFilters = useDeferredValue(filters)
  const { sortOrder } = appliedFilters

  const currentFigures = useMemo(() => computeFigures(loadout, switches), [loadout, switches])
  const sortedOptions = useMemo(
    () => sortPickerOptions(options, sortOrder, switches),
    [options, sortOrder, switches],
  )
  const listedOptions = useMemo(
    () => filterPickerOptions(sortedOptions, itemKind, appliedFilters),
    [sortedOptions, itemKind, appliedFilters],
  )

  const renderOption = useCallback(
    ({ item: option }: { item: PickerOption }) => (
      <PickerOptionCard
        option={option}
        currentFigures={currentFigures}
        onPress={() => {
          // A second tap during the closing transition would also close the editor.
          if (!navigation.isFocused()) return
          useDraftStore.getState().applyLoadout(option.equip())
          navigation.goBack()
        }}
      />
    ),
    [currentFigures, navigation],
  )

  function updateFilters(changes: Partial<PickerFilters>): void {
    setFilters((current) => ({ ...current, ...changes }))
  }

  function clearFilters(): void {
    updateFilters({ skillId: null, socketSize: null, rank: null })
    onClearLeadingChip?.()
  }

  const hasFilters = Boolean(
    onClearLeadingChip ?? filters.skillId ?? filters.socketSize ?? filters.rank,
  )

  return (
    <ListPage
      {...headerProps}
      toolbar={
        <>
          <SearchField
            placeholder="Search by name or skill"
            onChangeText={(query) => updateFilters({ query })}
          />
          <ChipRow>
            {leadingChip}
            <PickerFilterChips
              itemKind={itemKind}
              options={options}
              filters={filters}
              onChange={updateFilters}
            />
          </ChipRow>
        </>
      }
      data={listedOptions}
      keyExtractor={(option) => option.id}
      renderItem={renderOption}
      scrollResetKey={`${listedOptions[0]?.id} ${JSON.stringify(appliedFilters)}`}
      ListEmptyComponent={
        <EmptyView
          icon={SearchX}
          title="Nothing matches"
          hint="Try fewer words, or the name of a skill."
          action={hasFilters ? { label: 'Clear filters', onPress: clearFilters } : undefined}
        />
      }
    />
  )
}
