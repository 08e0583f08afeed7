import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'

import { RANK_BANDS, type PostFilter, type RankRange } from '../../../../core/hunts'
import type { Region } from '../../../../core/contract/hunter'
import { Chip } from '../../../components/atoms'
import { ChipRow } from '../../../components/molecules'
import { SelectChip, type SheetOption } from '../../../components/organisms'
import { formatRankRange, getQuestView, REGION_OPTIONS } from '../../../features/hunt/format'
import { WeaponTypeChip } from '../../builds/parts/WeaponTypeChip'
import { QuestPickerSheet } from '../parts/QuestPickerSheet'

function listRankOptions(hunterRank: number | null): SheetOption<RankRange | null>[] {
  const ownRankOptions =
    hunterRank === null
      ? []
      : [
          {
            label: `Open to HR ${hunterRank}`,
            description: 'Your rank',
            value: { rankMin: hunterRank, rankMax: hunterRank },
          },
        ]
  return [
    { label: 'All ranks', value: null },
    ...ownRankOptions,
    ...RANK_BANDS.map((band) => ({ label: formatRankRange(band), value: band })),
  ]
}

interface BoardFiltersProps {
  filter: PostFilter
  hunterRank: number | null
  onChange: (filter: PostFilter) => void
}

export function BoardFilters({ filter, hunterRank, onChange }: BoardFiltersProps): ReactElement {
  const [isPickingQuest, setIsPickingQuest] = useState(false)
  const questTitle = filter.questId && getQuestView(filter.questId).title
  const rankOptions = listRankOptions(hunterRank)
  const rankOption = rankOptions.find(
    ({ value }) => value?.rankMin === filter.rankMin && value?.rankMax === filter.rankMax,
  )
  const updateFilter = (changes: PostFilter): void => onChange({ ...filter, ...changes })

  return (
    <ChipRow>
      <Chip
        label={questTitle ?? 'Quest'}
        accessibilityLabel={questTitle && `Quest: ${questTitle}`}
        isSelected={questTitle !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsPickingQuest(true)}
      />
      <SelectChip
        label="Rank"
        options={rankOptions}
        value={rankOption?.value ?? null}
        onChange={(range) => updateFilter({ rankMin: range?.rankMin, rankMax: range?.rankMax })}
      />
      <WeaponTypeChip
        label="Weapon"
        value={filter.weaponWanted ?? null}
        onChange={(weapon) => updateFilter({ weaponWanted: weapon ?? undefined })}
      />
      <SelectChip<Region | null>
        label="Region"
        options={[{ label: 'All regions', value: null }, ...REGION_OPTIONS]}
        value={filter.region ?? null}
        onChange={(region) => updateFilter({ region: region ?? undefined })}
      />
      <QuestPickerSheet
        isVisible={isPickingQuest}
        onClose={() => setIsPickingQuest(false)}
        hunterRank={null}
        onSelect={(questId) => updateFilter({ questId })}
        onSelectAny={() => updateFilter({ questId: undefined })}
      />
    </ChipRow>
  )
}
