import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'

import { getSkill } from '../../../../core/catalog'
import { Chip } from '../../../components/atoms'
import { ChipRow } from '../../../components/molecules'
import { SelectChip } from '../../../components/organisms'
import { CATEGORIES } from '../../../features/compendium/browse/categories'
import { FILTERS, type FilterKey } from '../../../features/compendium/browse/filters'
import { listGrantedSkillIds, type Listing } from '../../../features/compendium/browse/listing'
import { SORTS } from '../../../features/compendium/browse/sorts'
import { SkillPickerSheet } from '../shared/SkillPickerSheet'

interface FilterBarProps {
  listing: Listing
  onChange: (listing: Listing) => void
}

export function FilterBar({ listing, onChange }: FilterBarProps): ReactElement {
  const { category, filters, sort } = listing
  const [isPickingSkill, setIsPickingSkill] = useState(false)
  // Filters that a link has already set come first, where they are seen; chips never move afterward.
  const [filterKeys] = useState(() =>
    [...CATEGORIES[category].filters].sort((a, b) => Number(b in filters) - Number(a in filters)),
  )

  function setFilter(key: FilterKey, value: string | null): void {
    onChange({ ...listing, filters: { ...filters, [key]: value ?? undefined } })
  }

  function renderFilter(key: FilterKey): ReactElement {
    const value = filters[key]
    if (key !== 'skill') {
      const { label, listOptions } = FILTERS[key]
      return (
        <SelectChip
          key={key}
          label={label}
          options={[{ value: null, label: 'Any' }, ...listOptions()]}
          value={value ?? null}
          onChange={(option) => setFilter(key, option)}
        />
      )
    }
    if (!value)
      return (
        <Chip
          key={key}
          label="Skill"
          trailingIcon={ChevronDown}
          onPress={() => setIsPickingSkill(true)}
        />
      )
    const { name } = getSkill(value)
    return (
      <Chip
        key={key}
        isSelected
        label={name}
        accessibilityLabel={`Remove filter ${name}`}
        trailingIcon={X}
        onPress={() => setFilter(key, null)}
      />
    )
  }

  return (
    <ChipRow>
      <SelectChip
        label="Sort"
        options={[
          { value: null, label: 'Standard order' },
          ...CATEGORIES[category].sorts.map((value) => ({ value, label: SORTS[value].label })),
        ]}
        value={sort ?? null}
        onChange={(value) => onChange({ ...listing, sort: value ?? undefined })}
      />
      {filterKeys.map(renderFilter)}
      <SkillPickerSheet
        isVisible={isPickingSkill}
        skillIds={isPickingSkill ? listGrantedSkillIds(category) : []}
        onClose={() => setIsPickingSkill(false)}
        onSelect={({ id }) => setFilter('skill', id)}
      />
    </ChipRow>
  )
}
