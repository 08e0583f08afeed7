import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement } from 'react'

import { Chip } from '../../atoms'
import { type SheetOption } from '../Sheet/OptionSheet'
import { Select } from './Select'

interface SelectChipProps<Value> {
  /** The sheet's title, and the chip's text while `value` is null. */
  label: string
  options: readonly SheetOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A filter or sort chip that opens its options in a sheet. */
export function SelectChip<Value>({
  label,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const selectedOption =
    value === null ? undefined : options.find((option) => option.value === value)
  return (
    <Select
      title={label}
      options={options}
      value={value}
      onChange={onChange}
      renderTrigger={(openSheet) => (
        <Chip
          label={selectedOption?.label ?? label}
          accessibilityLabel={selectedOption ? `${label}: ${selectedOption.label}` : label}
          isSelected={selectedOption !== undefined && selectedOption !== options[0]}
          trailingIcon={ChevronDown}
          onPress={openSheet}
        />
      )}
    />
  )
}
