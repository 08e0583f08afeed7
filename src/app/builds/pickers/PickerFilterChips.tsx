import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { useMemo, useState, type ReactElement } from 'react'

import { getSkill, RANK_LABELS, RANKS, type Rank } from '../../../../core/catalog'
import { Chip } from '../../../components/atoms'
import { SelectChip, type SheetOption } from '../../../components/organisms'
import type {
  PickerFilters,
  PickerItemKind,
  PickerSortOrder,
} from '../../../features/builds/picker-filters'
import type { PickerOption } from '../../../features/builds/picker-options'
import { SkillPickerSheet } from '../../compendium/pickers/SkillPickerSheet'

const SOCKET_OPTIONS: SheetOption<number | null>[] = [
  { value: null, label: 'Any slots' },
  { value: 1, label: 'Has a slot' },
  { value: 2, label: 'Size 2 or larger' },
  { value: 3, label: 'Size 3' },
]

const DECORATION_SIZE_OPTIONS: SheetOption<number | null>[] = [
  { value: null, label: 'Any size' },
  ...[1, 2, 3].map((size) => ({ value: size, label: `Size ${size}` })),
]

const RANK_OPTIONS: SheetOption<Rank | null>[] = [
  { value: null, label: 'Any rank' },
  ...RANKS.map((rank) => ({ value: rank, label: RANK_LABELS[rank] })),
]

const SORT_OPTIONS: SheetOption<PickerSortOrder>[] = [
  { value: 'rarity', label: 'By rarity' },
  {
    value: 'effective-raw',
    label: 'By damage',
    description: 'Highest effective raw in this build',
  },
  { value: 'sockets', label: 'By slot size' },
]

interface PickerFilterChipsProps {
  itemKind: PickerItemKind
  options: readonly PickerOption[]
  filters: PickerFilters
  onChange: (changes: Partial<PickerFilters>) => void
}

export function PickerFilterChips({
  itemKind,
  options,
  filters,
  onChange,
}: PickerFilterChipsProps): ReactElement {
  const [isSkillSheetVisible, setIsSkillSheetVisible] = useState(false)
  const offeredSkillIds = useMemo(
    () => [...new Set(options.flatMap(({ skillIds }) => skillIds))],
    [options],
  )
  const skillName = filters.skillId === null ? null : getSkill(filters.skillId).name
  const isDecoration = itemKind === 'decoration'

  return (
    <>
      {skillName === null ? (
        <Chip
          label="Skill"
          trailingIcon={ChevronDown}
          onPress={() => setIsSkillSheetVisible(true)}
        />
      ) : (
        <Chip
          label={skillName}
          accessibilityLabel={`Clear the ${skillName} filter`}
          isSelected
          trailingIcon={X}
          onPress={() => onChange({ skillId: null })}
        />
      )}
      <SelectChip
        label={isDecoration ? 'Size' : 'Slots'}
        options={isDecoration ? DECORATION_SIZE_OPTIONS : SOCKET_OPTIONS}
        value={filters.socketSize}
        onChange={(socketSize) => onChange({ socketSize })}
      />
      <SelectChip
        label="Rank"
        options={RANK_OPTIONS}
        value={filters.rank}
        onChange={(rank) => onChange({ rank })}
      />
      <SelectChip
        label="Sort"
        options={SORT_OPTIONS}
        value={filters.sortOrder}
        onChange={(sortOrder) => onChange({ sortOrder })}
      />
      <SkillPickerSheet
        title="Filter by skill"
        skillIds={offeredSkillIds}
        isVisible={isSkillSheetVisible}
        onClose={() => setIsSkillSheetVisible(false)}
        onSelect={({ id }) => onChange({ skillId: id })}
      />
    </>
  )
}
