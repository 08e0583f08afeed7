import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ButtonProps } from '../../../components/atoms'
import { acceptInvite, declineInvite } from '../../../features/social/invite-actions'
import { ActionButton } from './ActionButton'

interface AnswerButtonsProps extends Pick<ButtonProps, 'size'> {
  inviteId: string
  acceptLabel: string
  canAccept?: boolean
  onDeclined?: () => void
}

export function AnswerButtons({
  inviteId,
  acceptLabel,
  canAccept = true,
  size = 'compact',
  onDeclined,
}: AnswerButtonsProps): ReactElement {
  return (
    <View key={inviteId} className="flex-row gap-2">
      <ActionButton
        label="Decline"
        variant="outline"
        size={size}
        action={() => declineInvite(inviteId).then(onDeclined)}
        className="flex-1"
      />
      <ActionButton
        label={acceptLabel}
        size={size}
        isDisabled={!canAccept}
        action={() => acceptInvite(inviteId)}
        className="flex-1"
      />
    </View>
  )
}
