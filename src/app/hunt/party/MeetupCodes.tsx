import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'

import type { Meetup } from '../../../../core/hunts'
import { Icon, Text, Touchable } from '../../../components/atoms'
import { copyText } from '../../../features/feedback/clipboard'
import { MEETUP_LABELS } from '../../../features/hunt/party/party-view'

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

export function MeetupCodes({ meetup }: { meetup: Meetup }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-4">
      <CopyableCode label={MEETUP_LABELS[meetup.kind]} code={meetup.gameId} />
      {meetup.passcode !== null && <CopyableCode label="Passcode" code={meetup.passcode} />}
    </View>
  )
}
