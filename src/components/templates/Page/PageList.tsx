import type { ReactElement } from 'react'
import { View } from 'react-native'

import { VirtualList, type VirtualListProps } from '../../molecules'
import { useContentPadding } from './page-layout'

function Spacer(): ReactElement {
  return <View className="h-2.5" />
}

/** A virtualized list of cards with the page's gutters, for the body of a `Page`. */
export function PageList<Item>({
  hasFooter = false,
  ...listProps
}: VirtualListProps<Item> & { hasFooter?: boolean }): ReactElement {
  const contentPadding = useContentPadding(hasFooter)
  return (
    <VirtualList
      ItemSeparatorComponent={Spacer}
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  )
}
