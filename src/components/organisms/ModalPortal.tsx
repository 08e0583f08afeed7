import { Portal } from '@gorhom/portal'
import { Fragment, useId, type ReactElement, type ReactNode } from 'react'

/** The portal host renders its nodes as one array, so each needs a key to keep its state. */
export function ModalPortal({ children }: { children: ReactNode }): ReactElement {
  const id = useId()
  return (
    <Portal>
      <Fragment key={id}>{children}</Fragment>
    </Portal>
  )
}
