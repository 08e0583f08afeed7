import { useState, type ReactElement, type ReactNode } from 'react'

import { OptionSheet, type OptionSheetProps } from '../Sheet/OptionSheet'
import type { SheetVisibility } from '../Sheet/SheetFrame'

interface SelectProps<Value> extends Omit<OptionSheetProps<Value>, keyof SheetVisibility> {
  renderTrigger: (openSheet: () => void) => ReactNode
}

/** A control that opens its options in a sheet. */
export function Select<Value>({ renderTrigger, ...sheetProps }: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
