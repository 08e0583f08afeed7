import type { ReactElement } from 'react'

import { ErrorView, LoadingView } from '../../../components/molecules'
import { describeError } from '../../../features/connection'

interface QueryPlaceholderProps {
  /** What is being loaded, as in "your friends". */
  subject: string
  query: { error: Error | null; refetch: () => Promise<unknown> }
}

/** Stands in for the content of a query that has no data yet. */
export function QueryPlaceholder({ subject, query }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return <LoadingView message={`Loading ${subject}…`} />
  return (
    <ErrorView
      title={`Couldn’t load ${subject}`}
      message={describeError(query.error)}
      onRetry={() => void query.refetch()}
    />
  )
}
