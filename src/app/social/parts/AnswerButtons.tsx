import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ButtonProps } from '../../../components/atoms'
import { acceptInvite, declineInvite } from '../../../features/social/invite-actions'
import { ActionButton } from './ActionButton'

interface AnswerButtonsProps extends Pick<ButtonProps, 'size'> {
  inviteId: string
  acceptLabel: string
  canAccept?: boolean
  /** Runs first, and stops the accept by resolving to false. */
  prepareToAccept?: () => Promise<boolean>
  onDeclined?: () => void
}

export function AnswerButtons({
  inviteId,
  acceptLabel,
  canAccept = true,
  size = 'compact',
  prepareToAccept,
  onDeclined,
}: AnswerButtonsProps): ReactElement {
  async function handleAccept(): Promise<void> {
    if (!prepareToAccept || (await prepareToAccept())) await acceptInvite(inviteId)
  }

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
        action={handleAccept}
        className="flex-1"
      />
    </View>
  )
}
