import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Copy from 'lucide-react-native/icons/copy'
import Gamepad from 'lucide-react-native/icons/gamepad-2'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { Card, Icon, IconButton, Text, Touchable } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { copyText } from '../../../features/feedback/clipboard'
import { MEETUP_LABELS } from '../../../features/hunt/party-view'
import type { PartyProps } from './party-props'

/** In-game IDs are case-sensitive, and Inter draws a capital I like a lowercase L. */
const CODE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontWeight: 'bold',
} as const

function CopyableCode({ label, code }: { label: string; code: string }): ReactElement {
  return (
    <Touchable
      accessibilityHint="Copies it"
      onPress={() => void copyText(code, label)}
      className="justify-center"
    >
      <Text variant="micro" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant="title" style={CODE_STYLE}>
          {code}
        </Text>
        <Icon source={Copy} size={15} tone="brand" />
      </View>
    </Touchable>
  )
}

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
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        <CopyableCode label={MEETUP_LABELS[meetup.kind]} code={meetup.gameId} />
        {meetup.passcode !== null && <CopyableCode label="Passcode" code={meetup.passcode} />}
      </View>
      {isLeader ? (
        <IconButton icon={Pencil} label="Edit the pinned ID" size={20} onPress={onEdit} />
      ) : (
        <IconButton icon={CircleQuestionMark} label="How to join" onPress={onShowSteps} />
      )}
    </Card>
  )
}
