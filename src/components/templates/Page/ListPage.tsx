import type { ReactElement } from 'react'
import { View } from 'react-native'

import { VirtualList, type VirtualListProps } from '../../molecules'
import { Page, type PageProps } from './Page'
import { useContentPadding } from './page-layout'

function Spacer(): ReactElement {
  return <View className="h-2.5" />
}

/** A page around a virtualized list of cards. */
export function ListPage<Item>({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  ...listProps
}: PageProps & VirtualListProps<Item>): ReactElement {
  const contentPadding = useContentPadding(Boolean(footer))
  return (
    <Page title={title} subtitle={subtitle} actions={actions} toolbar={toolbar} footer={footer}>
      <VirtualList
        ItemSeparatorComponent={Spacer}
        contentContainerStyle={contentPadding}
        {...listProps}
      />
    </Page>
  )
}
