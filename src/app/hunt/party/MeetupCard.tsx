import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Gamepad from 'lucide-react-native/icons/gamepad-2'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'

import { Card, IconButton } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { MeetupCodes } from './MeetupCodes'
import type { PartyProps } from './party-props'

interface MeetupCardProps extends PartyProps {
  onEdit: () => void
  onShowSteps: () => void
}

export function MeetupCard({
  party: { meetup, leaderId },
  userId,
  onEdit,
  onShowSteps,
}: MeetupCardProps): ReactElement {
  const isLeader = leaderId === userId
  if (!meetup) {
    return isLeader ? (
      <Notice
        tone="highlight"
        icon={Gamepad}
        message="Tell the party where to meet in game."
        action={{ label: 'Pin ID', onPress: onEdit }}
      />
    ) : (
      <Notice tone="muted" icon={Gamepad} message="The leader hasn’t pinned an in-game ID yet." />
    )
  }
  return (
    <Card padding="none" className="flex-row items-center py-1.5 pl-3">
      <MeetupCodes meetup={meetup} />
      {isLeader ? (
        <IconButton icon={Pencil} label="Edit the pinned ID" size={20} onPress={onEdit} />
      ) : (
        <IconButton icon={CircleQuestionMark} label="How to join" onPress={onShowSteps} />
      )}
    </Card>
  )
}
