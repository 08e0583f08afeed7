import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { VirtualList, type VirtualListProps } from '../../molecules'
import { SheetFrame, type SheetVisibility } from './SheetFrame'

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
  return (
    <SheetFrame
      isFullHeight
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      renderBody={() => (
        <>
          {toolbar ? <View className="gap-1 px-4 pb-1">{toolbar}</View> : null}
          <VirtualList
            ItemSeparatorComponent={Separator}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
            {...listProps}
          />
        </>
      )}
    />
  )
}
