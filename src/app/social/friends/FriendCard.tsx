import Ban from 'lucide-react-native/icons/ban'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { memo, type ReactElement } from 'react'

import type { HunterSummary } from '../../../../core/contract/hunter'
import { Badge, Card } from '../../../components/atoms'
import type { ListedHunter } from '../../../features/social/hunter-list'
import { cancelInvite, requestFriend } from '../../../features/social/invite-actions'
import { confirmBlock, confirmRemoveFriend } from '../../../features/social/relation-actions'
import type { Relation } from '../../../features/social/relations'
import { ActionButton } from '../parts/ActionButton'
import { AnswerButtons } from '../parts/AnswerButtons'
import { ContactButtons } from '../parts/ContactButtons'
import { HunterRow } from '../parts/HunterRow'
import type { MenuItem } from '../parts/MenuButton'
import type { ContactActions } from '../use-contact-actions'

interface FriendCardProps extends ListedHunter {
  relation: Relation
  isPresenceKnown: boolean
  getContactActions: (hunter: HunterSummary) => ContactActions
}

function listRemovalItems(hunter: HunterSummary): MenuItem[] {
  return [
    {
      label: 'Remove friend',
      icon: UserMinus,
      isDestructive: true,
      action: () => confirmRemoveFriend(hunter),
    },
    { label: 'Block', icon: Ban, isDestructive: true, action: () => confirmBlock(hunter) },
  ]
}

function RelationControls({
  hunter,
  relation,
  getContactActions,
}: FriendCardProps): ReactElement | null {
  const { displayName } = hunter
  switch (relation.kind) {
    case 'friend':
      return (
        <ContactButtons
          hunter={hunter}
          contact={getContactActions(hunter)}
          extraItems={listRemovalItems(hunter)}
        />
      )
    case 'stranger':
      return (
        <ActionButton
          label="Add"
          accessibilityLabel={`Add ${displayName}`}
          action={() => requestFriend(hunter)}
          className="min-w-20"
        />
      )
    case 'requestSent':
      return (
        <ActionButton
          label="Cancel"
          accessibilityLabel={`Cancel request to ${displayName}`}
          variant="outline"
          action={() => cancelInvite(relation.inviteId)}
        />
      )
    case 'self':
      return <Badge label="You" />
    case 'blocked':
      return <Badge tone="muted" label="Blocked" />
    case 'requestReceived':
      return null
  }
}

export const FriendCard = memo(function FriendCard(props: FriendCardProps): ReactElement {
  const { hunter, detail, relation, isPresenceKnown } = props
  return (
    <Card padding="tile" className="gap-2">
      <HunterRow hunter={hunter} detail={detail} isPresenceKnown={isPresenceKnown}>
        <RelationControls {...props} />
      </HunterRow>
      {relation.kind === 'requestReceived' && (
        <AnswerButtons inviteId={relation.inviteId} acceptLabel="Accept" />
      )}
    </Card>
  )
})
