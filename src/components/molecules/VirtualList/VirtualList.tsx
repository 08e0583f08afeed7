import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { FocusAwareList } from './FocusAwareList'
import { useGradualGrowth } from './use-gradual-growth'

/** Anchoring the visible row would hide new first results after a search or sort. */
const NO_SCROLL_ANCHORING = { disabled: true }

const UNFINISHED_LIST_PROPS = { onEndReached: undefined, ListFooterComponentStyle: { opacity: 0 } }

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string
}

export function VirtualList<Item>({
  data,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  const items = data ?? []
  const renderedItems = useGradualGrowth(items)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FocusAwareList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      data={renderedItems}
      {...listProps}
      {...(renderedItems.length < items.length && UNFINISHED_LIST_PROPS)}
    />
  )
}
