import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { VirtualList, type VirtualListProps } from '../../molecules'
import { SheetFrame, type SheetVisibility } from './SheetFrame'
import { SheetHeader } from './SheetHeader'

interface ListSheetProps<Item> extends SheetVisibility, VirtualListProps<Item> {
  title: string
  /** Pinned above the list: a search field and filter chips. */
  toolbar?: ReactNode
}

function Separator(): ReactElement {
  return <View className="h-px bg-border" />
}

/** A full-height sheet around a virtualized list. */
export function ListSheet<Item>({
  title,
  toolbar,
  isVisible,
  onClose,
  ...listProps
}: ListSheetProps<Item>): ReactElement {
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  return (
    <SheetFrame isFullHeight isVisible={isVisible} onClose={onClose}>
      {/* Until the sheet has measured itself its content is unbounded, and every row would mount. */}
      <View role="dialog" aria-label={title} className="flex-1" style={{ maxHeight: windowHeight }}>
        <View className="gap-1 px-4 pb-1">
          <SheetHeader title={title} onClose={onClose} />
          {toolbar}
        </View>
        <VirtualList
          ItemSeparatorComponent={Separator}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
          {...listProps}
        />
      </View>
    </SheetFrame>
  )
}
