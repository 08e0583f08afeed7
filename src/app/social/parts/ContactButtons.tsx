import Flag from 'lucide-react-native/icons/flag'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Swords from 'lucide-react-native/icons/swords'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterSummary } from '../../../../core/contract/hunter'
import { IconButton } from '../../../components/atoms'
import type { ContactActions } from '../use-contact-actions'
import { MenuButton, type MenuItem } from './MenuButton'

interface ContactButtonsProps {
  hunter: HunterSummary
  contact: ContactActions
  /** Listed in the menu after the invites. */
  extraItems: readonly MenuItem[]
}

/** The message button and the menu at the end of a friend's or guildmate's row. */
export function ContactButtons({ hunter, contact, extraItems }: ContactButtonsProps): ReactElement {
  const { openConversation, sendPartyInvite, sendGuildInvite } = contact
  const items = [
    { label: 'Invite to party', icon: Swords, action: sendPartyInvite },
    ...(sendGuildInvite ? [{ label: 'Invite to guild', icon: Flag, action: sendGuildInvite }] : []),
    ...extraItems,
  ]
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={MessageCircle}
        label={`Message ${hunter.displayName}`}
        onPress={openConversation}
      />
      <MenuButton title={hunter.displayName} items={items} />
    </View>
  )
}
