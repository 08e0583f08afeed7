import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import DoorClosed from 'lucide-react-native/icons/door-closed'
import Flag from 'lucide-react-native/icons/flag'
import Radar from 'lucide-react-native/icons/radar'
import Target from 'lucide-react-native/icons/target'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'

import type { Party } from '../../../../core/hunts'
import { ActionSheet, type SheetAction, type SheetVisibility } from '../../../components/organisms'
import { confirmAbandonHunt, updateParty } from '../../../features/hunt/party/party-actions'
import type { RootNavigation } from '../../../navigation/routes'

interface LeaderMenuProps extends SheetVisibility {
  party: Party
  onManageMembers: () => void
  onChooseQuest: () => void
}

export function LeaderMenu({
  party,
  onManageMembers,
  onChooseQuest,
  ...visibility
}: LeaderMenuProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const isHunting = party.huntStartedAt !== null
  const isRecruiting = party.isMatchmaking || party.post !== null
  const setMatchmaking = (isMatchmaking: boolean): void =>
    void updateParty('setMatchmaking', { partyId: party.id, isMatchmaking })

  const actions: (SheetAction | false)[] = [
    {
      icon: Users,
      label: 'Manage members',
      description: 'Kick, or hand over the lead',
      onPress: onManageMembers,
    },
    !isHunting && { icon: Target, label: 'Choose the quest', onPress: onChooseQuest },
    isRecruiting && {
      icon: DoorClosed,
      label: party.post ? 'Take the post down' : 'Close open seats',
      description: 'Only invited hunters can join',
      onPress: () => setMatchmaking(false),
    },
    !isRecruiting &&
      !isHunting && {
        icon: Radar,
        label: 'Fill seats from the matchmaker',
        onPress: () => setMatchmaking(true),
      },
    !party.post && {
      icon: ClipboardList,
      label: 'Post on the board',
      onPress: () => navigation.navigate('CreatePost'),
    },
    isHunting && {
      icon: Flag,
      label: 'Call off the hunt',
      isDestructive: true,
      onPress: () => void confirmAbandonHunt(party.id),
    },
  ]
  return (
    <ActionSheet
      title="Lead the party"
      actions={actions.filter((action) => action !== false)}
      {...visibility}
    />
  )
}
