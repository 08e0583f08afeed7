import type { ReactNode } from 'react'

import { COSMETIC_SLOTS } from '../../../../core/progression'
import { LoadingView, Notice } from '../../../components/molecules'
import { usePurchasedIds } from '../../../features/card/use-cosmetics'
import { useIsOffline } from '../../../features/connection'
import type { AccountProps } from '../../account/AccountGate'

interface PurchasesLoaderProps extends AccountProps {
  children: (purchasedIds: string[]) => ReactNode
}

/**
 * Waits for the hunter's purchases, so no owned item shows a price. When they cannot be read, it
 * says so and renders the bundled items with only the equipped ones as owned.
 */
export function PurchasesLoader({ account, children }: PurchasesLoaderProps): ReactNode {
  const { data, error, refetch } = usePurchasedIds()
  const isOffline = useIsOffline()
  if (data) return children(data)
  if (!error && !isOffline) return <LoadingView message="Checking what you own" />
  return (
    <>
      <Notice
        tone="info"
        message="Couldn’t check which items you bought."
        action={isOffline ? undefined : { label: 'Retry', onPress: () => void refetch() }}
      />
      {children(COSMETIC_SLOTS.flatMap((slot) => account.equipped[slot] ?? []))}
    </>
  )
}
