import type { ReactElement, ReactNode } from 'react'

import { RowGroup, ToggleRow } from '../../molecules'
import { Sheet } from './Sheet'
import type { SheetVisibility } from './SheetFrame'

export interface SheetOption<Value> {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
}

export interface OptionSheetProps<Value> extends SheetVisibility {
  title: string
  options: readonly SheetOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Chooses one of a short list of options, then closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <ToggleRow
            key={option.label}
            role="radio"
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isChecked={option.value === value}
            onChange={() => {
              sheetProps.onClose()
              onChange(option.value)
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
