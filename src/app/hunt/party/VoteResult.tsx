import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import { useState, type ReactElement } from 'react'

import type { Vote } from '../../../../core/hunts'
import { Notice } from '../../../components/molecules'
import { useServerTime } from '../../../features/connection/use-server-time'
import { describeVoteResult } from '../../../features/hunt/party/party-view'

const DISPLAY_DURATION_MS = 60_000

export function VoteResult({ vote }: { vote: Vote }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false)
  const ageMs = useServerTime(5_000) - vote.endsAt
  if (isDismissed || ageMs > DISPLAY_DURATION_MS) return null
  const isPassed = vote.result === 'passed'
  return (
    <Notice
      tone={isPassed ? 'brand' : 'muted'}
      icon={isPassed ? CircleCheck : CircleX}
      message={describeVoteResult(vote)}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  )
}
