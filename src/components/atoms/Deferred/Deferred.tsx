import { startTransition, useEffect, useState, type ReactNode } from 'react'

/** Not `useDeferredValue`, which skips its initial value inside a render that is itself deferred. */
function useIsPastFirstRender(): boolean {
  const [isPastFirstRender, setIsPastFirstRender] = useState(false)
  useEffect(() => startTransition(() => setIsPastFirstRender(true)), [])
  return isPastFirstRender
}

/** Renders `children` in the background, after their parent. For content that starts off screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsPastFirstRender() ? children : null
}

/** The first `initialCount` items in the first render, and all of them after it. */
export function useDeferredTail<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useIsPastFirstRender() || items.length <= initialCount
  return isComplete ? items : items.slice(0, initialCount)
}
