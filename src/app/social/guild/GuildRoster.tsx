import { useNavigation } from '@react-navigation/native'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Trash from 'lucide-react-native/icons/trash'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getGuildRoomId } from '../../../../core/chat/room-id'
import type { Guild } from '../../../../core/contract/social'
import { canInviteToGuild, MAX_GUILD_SIZE } from '../../../../core/social/guild-roles'
import { Button, IconButton } from '../../../components/atoms'
import { Section } from '../../../components/molecules'
import { Page, PageList } from '../../../components/templates'
import { confirmDisband, confirmLeaveGuild } from '../../../features/social/guild-actions'
import { formatGuildSize, getOwnRole } from '../../../features/social/guild-view'
import { describePresence } from '../../../features/social/hunter-list'
import { inviteToGuild } from '../../../features/social/invite-actions'
import type { RootNavigation } from '../../../navigation/routes'
import { OfflineBanner } from '../../account/OfflineBanner'
import { InviteSheet } from '../InviteSheet'
import { MenuButton, type MenuItem } from '../parts/MenuButton'
import { useContactActions } from '../use-contact-actions'
import { GuildHero } from './GuildHero'
import { MemberCard } from './MemberCard'

interface GuildRosterProps {
  guild: Guild
  userId: string
  isPresenceKnown: boolean
}

function listGuildItems(guild: Guild, userId: string): MenuItem[] {
  const items: MenuItem[] = [
    {
      label: 'Leave guild',
      icon: LogOut,
      isDestructive: true,
      action: () => confirmLeaveGuild(guild, userId),
    },
  ]
  if (getOwnRole(guild, userId) === 'owner') {
    items.push({
      label: 'Disband guild',
      icon: Trash,
      isDestructive: true,
      action: () => confirmDisband(guild),
    })
  }
  return items
}

export function GuildRoster({ guild, userId, isPresenceKnown }: GuildRosterProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const getContactActions = useContactActions()
  const [isInviting, setIsInviting] = useState(false)
  const canInvite = canInviteToGuild(getOwnRole(guild, userId))
  return (
    <Page
      title="Guild"
      toolbar={<OfflineBanner />}
      actions={
        <>
          {canInvite && (
            <IconButton
              icon={UserPlus}
              label="Invite hunters"
              onPress={() => setIsInviting(true)}
            />
          )}
          <MenuButton title={guild.name} items={listGuildItems(guild, userId)} />
        </>
      }
      footer={
        <Button
          label="Guild chat"
          icon={MessageCircle}
          onPress={() =>
            navigation.navigate('ChatRoom', { roomId: getGuildRoomId(guild.id) }, { pop: true })
          }
        />
      }
    >
      <PageList
        hasFooter
        data={guild.members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberCard
            guild={guild}
            member={item}
            userId={userId}
            contact={getContactActions(item)}
            isPresenceKnown={isPresenceKnown}
          />
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-2.5">
            <GuildHero
              name={guild.name}
              tag={guild.tag}
              caption={formatGuildSize(guild.members.length)}
            />
            <Section
              title="Members"
              detail={isPresenceKnown ? describePresence(guild.members) : undefined}
            />
          </View>
        }
      />
      <InviteSheet
        kind="guild"
        group={guild}
        capacity={MAX_GUILD_SIZE}
        sendInvite={(hunter) => inviteToGuild(guild, hunter)}
        isVisible={isInviting && canInvite}
        onClose={() => setIsInviting(false)}
      />
    </Page>
  )
}
