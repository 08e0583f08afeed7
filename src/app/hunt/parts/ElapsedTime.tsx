import type { ReactElement } from 'react'

import { Text, type TextProps } from '../../../components/atoms'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimer } from '../../../features/formatting/durations'

/** A component of its own, so that only this text renders as the clock runs. */
export function ElapsedTime({ since, ...textProps }: TextProps & { since: number }): ReactElement {
  const now = useServerTime(500)
  return (
    <Text role="timer" isTabular {...textProps}>
      {formatTimer(now - since)}
    </Text>
  )
}
