import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'

import { MAX_MUTE_MINUTES } from '../../../../core/contract/moderation'
import { ActionSheet } from '../../../components/organisms'
import { formatMuteDuration } from '../../../features/moderation/labels'

const DURATIONS_MINUTES = [10, 60, 24 * 60, 7 * 24 * 60, MAX_MUTE_MINUTES]

interface MuteSheetProps<Subject> {
  /** The sheet is open while this is not null. */
  subject: Subject | null
  onMute: (subject: Subject, minutes: number) => Promise<void>
  onClose: () => void
}

export function MuteSheet<Subject>({
  subject,
  onMute,
  onClose,
}: MuteSheetProps<Subject>): ReactElement {
  const actions = DURATIONS_MINUTES.map((minutes) => ({
    label: formatMuteDuration(minutes),
    icon: Clock,
    onPress() {
      if (subject) void onMute(subject, minutes)
    },
  }))
  return (
    <ActionSheet
      title="Mute for how long?"
      actions={actions}
      isVisible={subject !== null}
      onClose={onClose}
    />
  )
}
