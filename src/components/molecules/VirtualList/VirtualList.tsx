import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { FocusAwareList } from './FocusAwareList'

/** Anchoring the visible row would hide new first results after a search or sort. */
const NO_SCROLL_ANCHORING = { disabled: true }

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string
}

export function VirtualList<Item>({
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FocusAwareList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  )
}
