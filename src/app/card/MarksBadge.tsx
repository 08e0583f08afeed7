import type { ReactElement } from 'react'

import { MarksGlyph } from '../../components/art'
import { Badge } from '../../components/atoms'
import { formatMarks } from '../../features/card/format'

/** The hunter's balance, for a page header. */
export function MarksBadge({ amount }: { amount: number }): ReactElement {
  return (
    <Badge
      tone="highlight"
      label={formatMarks(amount)}
      leading={<MarksGlyph size={16} />}
      className="mr-2.5"
    />
  )
}
