import type { ReactElement } from 'react'

import { Row } from '../../../components/molecules'
import { Select, type SheetOption } from '../../../components/organisms'

interface OptionRowProps<Value> {
  title: string
  options: readonly SheetOption<Value>[]
  value: Value | null
  onChange: (value: Value | null) => void
}

const NO_OPTION = { value: null, label: 'None' }

/** A row that shows an optional choice and opens the alternatives in a sheet. */
export function OptionRow<Value>({
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const selected = options.find((option) => option.value === value) ?? NO_OPTION
  return (
    <Select<Value | null>
      title={title}
      options={[NO_OPTION, ...options]}
      value={value}
      onChange={onChange}
      renderTrigger={(openSheet) => (
        <Row title={title} value={selected.label} onPress={openSheet} />
      )}
    />
  )
}
