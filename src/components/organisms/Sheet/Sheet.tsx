import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SheetFrame, type SheetVisibility } from './SheetFrame'
import { SheetHeader } from './SheetHeader'

interface SheetProps extends SheetVisibility {
  title: string
  children: ReactNode
}

/** A sheet sized to its content, which scrolls when tall. Text entry belongs in a dialog or page. */
export function Sheet({ title, children, isVisible, onClose }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <SheetFrame isVisible={isVisible} onClose={onClose}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  )
}
