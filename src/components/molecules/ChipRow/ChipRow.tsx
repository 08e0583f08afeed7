import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'

/** One line of chips that scrolls sideways through the page gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
