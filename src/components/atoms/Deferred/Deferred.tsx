import { useDeferredValue, type ReactNode } from 'react'

/** Renders `children` after the first frame, in the background. For content that starts off screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}
