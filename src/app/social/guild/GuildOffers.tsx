import Crown from 'lucide-react-native/icons/crown'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ReceivedInvite } from '../../../../core/contract/social'
import { MAX_GUILD_SIZE } from '../../../../core/social/guild-roles'
import { Card } from '../../../components/atoms'
import { Notice, Row, RowGroup, Section } from '../../../components/molecules'
import { copyText } from '../../../features/feedback/clipboard'
import { formatGuildSize } from '../../../features/social/guild-view'
import { useReceivedInvites } from '../../../features/social/queries'
import type { AccountProps } from '../../account/AccountGate'
import { AnswerButtons } from '../parts/AnswerButtons'
import { HunterRow } from '../parts/HunterRow'
import { GuildHero } from './GuildHero'

function GuildInviteCard({ invite }: { invite: ReceivedInvite<'guild'> }): ReactElement {
  const { guild, sender } = invite
  return (
    <View className="gap-2 pb-2">
      <GuildHero name={guild.name} tag={guild.tag} caption={formatGuildSize(guild.memberCount)} />
      <Card padding="tile" className="gap-2">
        <HunterRow hunter={sender} status="Invited you" detail={sender.hunterId} />
        <AnswerButtons inviteId={invite.id} acceptLabel="Join" />
      </Card>
    </View>
  )
}

/** What a hunter without a guild sees: their invites, and what a guild brings. */
export function GuildOffers({ account }: AccountProps): ReactElement {
  const invites = useReceivedInvites('guild')
  return (
    <>
      {invites.length > 0 ? (
        <Section title="Invites">
          {invites.map((invite) => (
            <GuildInviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      ) : (
        <GuildHero name="No guild yet" tag="" caption="Start one, or get an invite." />
      )}
      <RowGroup>
        <Row
          icon={MessageCircle}
          title="A chat of your own"
          subtitle={`One private room for up to ${MAX_GUILD_SIZE} hunters`}
        />
        <Row icon={Tag} title="A tag on every card" subtitle="Show who you hunt with" />
        <Row
          icon={Crown}
          title="Officers to help"
          subtitle="They recruit and keep the chat friendly"
        />
      </RowGroup>
      <Notice
        tone="brand"
        message={`To join a guild, give an officer your hunter ID, ${account.hunterId}.`}
        action={{ label: 'Copy', onPress: () => void copyText(account.hunterId, 'Hunter ID') }}
      />
    </>
  )
}
