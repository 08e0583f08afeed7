import type { ReactElement } from 'react'

import { Text, useAnnouncement } from '../../atoms'

interface FieldMessageProps {
  error?: string
  /** Shown while there is no `error`. */
  hint?: string
}

/** The line under a form control. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error)
  if (error) {
    return (
      <Text role="alert" variant="caption" tone="danger">
        {error}
      </Text>
    )
  }
  return hint ? (
    <Text variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null
}
