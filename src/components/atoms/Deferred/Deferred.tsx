import { useDeferredValue, type ReactNode } from 'react'

/** Renders `children` after the first frame, in the background. For content that starts off screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}

/** The first `initialCount` items in the first frame, and all of them after it. */
export function useDeferredTail<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  return useDeferredValue(true, items.length <= initialCount) ? items : items.slice(0, initialCount)
}
