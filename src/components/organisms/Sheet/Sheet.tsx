import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SheetFrame, type SheetVisibility } from './SheetFrame'

interface SheetProps extends SheetVisibility {
  title: string
  children: ReactNode
}

/** A sheet sized to its content, which scrolls when tall. Text entry belongs in a dialog or page. */
export function Sheet({ children, ...frameProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <SheetFrame
      {...frameProps}
      renderBody={(onHeightChange) => (
        <BottomSheetScrollView
          onContentSizeChange={(_width: number, height: number) => onHeightChange(height)}
        >
          <View className="gap-3 px-4 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    />
  )
}
