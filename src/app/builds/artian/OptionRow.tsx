import { useState } from 'react'
import type { ReactElement } from 'react'

import { Row } from '../../../components/molecules'
import { OptionSheet } from '../../../components/organisms'
import type { SheetOption } from '../../../components/organisms'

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
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const selected = options.find((option) => option.value === value) ?? NO_OPTION
  return (
    <>
      <Row title={title} value={selected.label} onPress={() => setIsSheetVisible(true)} />
      <OptionSheet<Value | null>
        title={title}
        options={[NO_OPTION, ...options]}
        value={value}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
