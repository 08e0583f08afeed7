import type { ReactNode } from 'react'

import { ErrorView, LoadingView } from '../../../components/molecules'
import { usePurchasedIds } from '../../../features/card/use-cosmetics'
import { describeError } from '../../../features/connection'

/** Renders `children` once the hunter's purchases are known, so no owned item shows a price. */
export function PurchasesLoader({
  children,
}: {
  children: (purchasedIds: string[]) => ReactNode
}): ReactNode {
  const { data, error, refetch } = usePurchasedIds()
  if (data) return children(data)
  if (!error) return <LoadingView message="Checking what you own…" />
  return (
    <ErrorView
      title="Couldn’t load your items"
      message={describeError(error)}
      onRetry={() => void refetch()}
    />
  )
}
