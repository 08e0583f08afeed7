import { memo, type ReactNode } from 'react'

/** While `isActive` is false, keeps rendering the last `children` it had and ignores new ones. */
export const Retained = memo(
  function Retained({ children }: { isActive: boolean; children: ReactNode }): ReactNode {
    return children
  },
  (_previousProps, nextProps) => !nextProps.isActive,
)
