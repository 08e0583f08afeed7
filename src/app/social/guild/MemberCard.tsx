import Crown from 'lucide-react-native/icons/crown'
import ShieldMinus from 'lucide-react-native/icons/shield-minus'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactElement } from 'react'

import type { Guild, GuildMember } from '../../../../core/contract/social'
import { canRemoveFromGuild } from '../../../../core/social/guild-roles'
import { Badge, Card } from '../../../components/atoms'
import {
  confirmRemoveMember,
  confirmOwnershipTransfer,
  setGuildRole,
} from '../../../features/social/guild-actions'
import { getOwnRole, GUILD_ROLE_NAMES } from '../../../features/social/guild-view'
import { describeHunter } from '../../../features/social/hunter-list'
import { ContactButtons } from '../parts/ContactButtons'
import { HunterRow } from '../parts/HunterRow'
import type { MenuItem } from '../parts/MenuButton'
import type { ContactActions } from '../use-contact-actions'

interface MemberCardProps {
  guild: Guild
  member: GuildMember
  userId: string
  contact: ContactActions
  isPresenceKnown: boolean
}

function listOwnerItems(guild: Guild, member: GuildMember): MenuItem[] {
  return [
    member.role === 'officer'
      ? {
          label: 'Demote to member',
          icon: ShieldMinus,
          action: () => setGuildRole(guild, member, 'member'),
        }
      : {
          label: 'Promote to officer',
          description: 'Officers invite, remove members and moderate chat',
          icon: ShieldPlus,
          action: () => setGuildRole(guild, member, 'officer'),
        },
    {
      label: 'Transfer ownership',
      icon: Crown,
      action: () => confirmOwnershipTransfer(guild, member),
    },
  ]
}

function listManagementItems(guild: Guild, member: GuildMember, userId: string): MenuItem[] {
  const ownRole = getOwnRole(guild, userId)
  if (!canRemoveFromGuild(ownRole, member.role)) return []
  return [
    ...(ownRole === 'owner' ? listOwnerItems(guild, member) : []),
    {
      label: 'Remove from guild',
      icon: UserMinus,
      isDestructive: true,
      action: () => confirmRemoveMember(guild, member),
    },
  ]
}

export function MemberCard({
  guild,
  member,
  userId,
  contact,
  isPresenceKnown,
}: MemberCardProps): ReactElement {
  return (
    <Card padding="tile">
      <HunterRow
        hunter={member}
        status={member.role === 'member' ? undefined : GUILD_ROLE_NAMES[member.role]}
        detail={describeHunter(member)}
        isPresenceKnown={isPresenceKnown}
      >
        {member.id === userId ? (
          <Badge label="You" />
        ) : (
          <ContactButtons
            hunter={member}
            contact={contact}
            extraItems={listManagementItems(guild, member, userId)}
          />
        )}
      </HunterRow>
    </Card>
  )
}
