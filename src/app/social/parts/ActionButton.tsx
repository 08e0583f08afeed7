import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '../../../components/atoms'
import { useAction, useIsOffline } from '../../../features/connection'

export interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  action: () => Promise<void>
}

/** A button that calls the server: busy until `action` ends, and disabled while offline. */
export function ActionButton({
  action,
  isDisabled,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const { isPending, mutate } = useAction(action)
  const isOffline = useIsOffline()
  return (
    <Button
      size="compact"
      isBusy={isPending}
      isDisabled={isDisabled || isOffline}
      onPress={mutate}
      {...buttonProps}
    />
  )
}
