import UserCheck from 'lucide-react-native/icons/user-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactElement } from 'react'

import type { HunterSummary } from '../../../../core/contract/hunter'
import { acceptInvite, cancelInvite, requestFriend } from '../../../features/social/invite-actions'
import { confirmRemoveFriend } from '../../../features/social/relation-actions'
import type { Relation } from '../../../features/social/relations'
import { ActionButton, type ActionButtonProps } from '../parts/ActionButton'

interface FriendshipButtonProps {
  hunter: HunterSummary
  relation: Relation
}

function getNextStep({ hunter, relation }: FriendshipButtonProps): ActionButtonProps {
  switch (relation.kind) {
    case 'friend':
      return {
        label: 'Friends',
        accessibilityLabel: 'Friends. Remove friend',
        icon: UserCheck,
        variant: 'outline',
        action: () => confirmRemoveFriend(hunter),
      }
    case 'requestReceived':
      return { label: 'Accept request', action: () => acceptInvite(relation.inviteId) }
    case 'requestSent':
      return {
        label: 'Cancel request',
        variant: 'outline',
        action: () => cancelInvite(relation.inviteId),
      }
    default:
      return { label: 'Add friend', icon: UserPlus, action: () => requestFriend(hunter) }
  }
}

export function FriendshipButton(props: FriendshipButtonProps): ReactElement {
  return <ActionButton {...getNextStep(props)} className="flex-1" />
}
