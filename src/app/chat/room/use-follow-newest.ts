import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useCallback, useRef, useState, type RefObject } from 'react'

const END_TOLERANCE_DP = 32
/** For 100 ms after loading, FlashList queues repeats of its first scroll, which can be upward. */
const INITIAL_SCROLL_MS = 150

interface FollowNewest<Item> {
  isFollowing: boolean
  jumpToNewest: () => void
  listProps: Partial<FlashListProps<Item>>
}

/**
 * Keeps the list at its end until the hunter scrolls up. FlashList's own autoscroll goes by the
 * distance from the end, so it stops when messages arrive between a scroll and its event.
 */
export function useFollowNewest<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  startsAtEnd: boolean,
): FollowNewest<Item> {
  const [isFollowing, setIsFollowing] = useState(startsAtEnd)
  const lastScroll = useRef({ offset: 0, contentHeight: 0 })
  const isSettled = useRef(false)

  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [listRef],
  )
  const jumpToNewest = useCallback(() => {
    setIsFollowing(true)
    scrollToEnd()
  }, [scrollToEnd])

  function keepAtEnd(): void {
    if (isFollowing) scrollToEnd()
  }

  function markSettled(): void {
    isSettled.current = true
  }

  return {
    isFollowing,
    jumpToNewest,
    listProps: {
      onLoad() {
        // The second timer runs after the queued repeats, however late the first one fires.
        setTimeout(() => setTimeout(markSettled, INITIAL_SCROLL_MS), INITIAL_SCROLL_MS)
      },
      onScrollBeginDrag: markSettled,
      onContentSizeChange: keepAtEnd,
      onLayout: keepAtEnd,
      // A list too short to scroll sends no scroll event.
      onEndReached: () => setIsFollowing(true),
      onEndReachedThreshold: 0,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const previous = lastScroll.current
        lastScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height }
        const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height
        // The offset also falls when old messages are dropped, but then so does the height.
        const isScrollingUp =
          contentOffset.y < previous.offset && contentSize.height >= previous.contentHeight
        if (distanceFromEnd <= END_TOLERANCE_DP) setIsFollowing(true)
        else if (!isSettled.current) keepAtEnd()
        else if (isScrollingUp) setIsFollowing(false)
      },
    },
  }
}
