import type { ReactElement } from 'react'

import type { VirtualListProps } from '../../molecules'
import { Page, type PageProps } from './Page'
import { PageList } from './PageList'

/** A page whose body is one virtualized list. */
export function ListPage<Item>({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  ...listProps
}: PageProps & VirtualListProps<Item>): ReactElement {
  return (
    <Page title={title} subtitle={subtitle} actions={actions} toolbar={toolbar} footer={footer}>
      <PageList hasFooter={Boolean(footer)} {...listProps} />
    </Page>
  )
}
