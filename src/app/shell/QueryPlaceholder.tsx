import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { EmptyView, ErrorView, LoadingView } from '../../components/molecules'
import { describeError, useIsOffline } from '../../features/connection'

interface QueryPlaceholderProps {
  /** What is being loaded, as in "your friends". */
  subject: string
  query: { error: Error | null; refetch: () => unknown }
}

/** Stands in for the content of a query that has no data yet. Every reconnect refetches it. */
export function QueryPlaceholder({ subject, query }: QueryPlaceholderProps): ReactElement {
  if (useIsOffline()) {
    return (
      <EmptyView
        icon={WifiOff}
        title="No connection"
        hint={`You’ll see ${subject} as soon as you’re back online.`}
      />
    )
  }
  if (!query.error) return <LoadingView message={`Loading ${subject}`} />
  return (
    <ErrorView
      title={`Couldn’t load ${subject}`}
      message={describeError(query.error)}
      onRetry={() => void query.refetch()}
    />
  )
}
