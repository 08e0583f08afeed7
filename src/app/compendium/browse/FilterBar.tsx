import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement } from 'react'

import { Chip } from '../../../components/atoms'
import { ChipRow } from '../../../components/molecules'
import { OptionSheet, SelectChip } from '../../../components/organisms'
import { CATEGORIES } from '../../../features/compendium/browse/categories'
import { FILTERS, type FilterKey } from '../../../features/compendium/browse/filters'
import { listFilterOptions, type Listing } from '../../../features/compendium/browse/listing'
import { SORTS } from '../../../features/compendium/browse/sorts'
import { SkillPickerSheet } from '../pickers/SkillPickerSheet'
import { FilterOptionGlyph } from './FilterOptionGlyph'

interface FilterBarProps {
  listing: Listing
  onChange: (listing: Listing) => void
}

function FilterChip({
  filterKey,
  listing,
  onChange,
}: FilterBarProps & { filterKey: FilterKey }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const { label, listOptions } = FILTERS[filterKey]
  const value = listing.filters[filterKey]
  const valueLabel =
    value === undefined ? undefined : listOptions().find((option) => option.value === value)?.label
  const options = isOpen ? listFilterOptions(listing.category, filterKey) : []
  const sheetProps = { isVisible: isOpen, onClose: () => setIsOpen(false) }
  // The skill picker has no "Any" row, so its chip clears the filter.
  const isRemovable = filterKey === 'skill' && value !== undefined

  function setValue(nextValue: string | undefined): void {
    onChange({ ...listing, filters: { ...listing.filters, [filterKey]: nextValue } })
  }

  return (
    <>
      <Chip
        label={
          valueLabel && filterKey === 'strongAgainst'
            ? `Against ${valueLabel}`
            : (valueLabel ?? label)
        }
        accessibilityLabel={valueLabel && `${isRemovable ? 'Remove filter' : label}: ${valueLabel}`}
        isSelected={value !== undefined}
        trailingIcon={isRemovable ? X : ChevronDown}
        onPress={() => (isRemovable ? setValue(undefined) : setIsOpen(true))}
      />
      {filterKey === 'skill' ? (
        <SkillPickerSheet
          {...sheetProps}
          skillIds={options.map((option) => option.value)}
          onSelect={({ id }) => setValue(id)}
        />
      ) : (
        <OptionSheet
          {...sheetProps}
          title={label}
          options={[
            { value: undefined, label: 'Any' },
            ...options.map((option) => ({
              ...option,
              leading: <FilterOptionGlyph value={option.value} />,
            })),
          ]}
          value={value}
          onChange={setValue}
        />
      )}
    </>
  )
}

export const FilterBar = memo(function FilterBar({
  listing,
  onChange,
}: FilterBarProps): ReactElement {
  const { filters, sorts } = CATEGORIES[listing.category]
  // Filters that a link has already set come first, where they are seen; chips never move afterward.
  const [filterKeys] = useState(() => [
    ...new Set([...filters.filter((key) => key in listing.filters), ...filters]),
  ])
  return (
    <ChipRow>
      <SelectChip
        label="Sort"
        options={[
          { value: null, label: 'Standard order' },
          ...sorts.map((value) => ({ value, label: SORTS[value].label })),
        ]}
        value={listing.sort ?? null}
        onChange={(value) => onChange({ ...listing, sort: value ?? undefined })}
      />
      {filterKeys.map((key) => (
        <FilterChip key={key} filterKey={key} listing={listing} onChange={onChange} />
      ))}
    </ChipRow>
  )
})
