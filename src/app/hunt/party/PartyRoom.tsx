import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import LogOut from 'lucide-react-native/icons/log-out'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useEffect, useState, type ReactElement } from 'react'

import { getPartyRoomId } from '../../../../core/chat/room-id'
import { getLowestRank } from '../../../../core/hunts'
import { IconButton } from '../../../components/atoms'
import type { SheetVisibility } from '../../../components/organisms'
import { Page } from '../../../components/templates'
import { useAction } from '../../../features/connection'
import { acknowledgeTicket, useHuntStore } from '../../../features/hunt/hunt-store'
import { confirmLeaveParty, updateParty } from '../../../features/hunt/party/party-actions'
import { describePartyStatus } from '../../../features/hunt/party/party-view'
import { OfflineBanner } from '../../account/OfflineBanner'
import { RoomView } from '../../chat/RoomView'
import { PartyInviteSheet } from '../../social/party/PartyInviteSheet'
import { QuestPickerSheet } from '../parts/QuestPickerSheet'
import { LeaderMenu } from './LeaderMenu'
import { MeetupDialog } from './MeetupDialog'
import { MeetupStepsSheet } from './MeetupStepsSheet'
import { MembersSheet } from './MembersSheet'
import type { PartyModal, PartyProps } from './party-props'
import { PartyOverview } from './PartyOverview'
import { QuestionDialog } from './QuestionDialog'

export function PartyRoom({ party, userId }: PartyProps): ReactElement {
  const navigation = useNavigation()
  const [openModal, setOpenModal] = useState<PartyModal | null>(null)
  const ticket = useHuntStore((state) => state.ticket)
  const leaving = useAction(async () => {
    if ((await confirmLeaveParty(party, userId)) && navigation.isFocused()) navigation.goBack()
  })

  useEffect(acknowledgeTicket, [ticket])

  function bindModal(modal: PartyModal): SheetVisibility {
    // A closing sheet reports its close late, when another modal may already be open.
    const onClose = (): void => setOpenModal((current) => (current === modal ? null : current))
    return { isVisible: openModal === modal, onClose }
  }

  return (
    <Page
      title="Party"
      subtitle={describePartyStatus(party)}
      toolbar={<OfflineBanner />}
      actions={
        <>
          <IconButton
            icon={UserPlus}
            label="Invite a friend"
            onPress={() => setOpenModal('invite')}
          />
          <IconButton icon={LogOut} label="Leave party" onPress={leaving.mutate} />
          {party.leaderId === userId && (
            <IconButton icon={Ellipsis} label="Leader menu" onPress={() => setOpenModal('menu')} />
          )}
        </>
      }
    >
      <PartyOverview party={party} userId={userId} onOpen={setOpenModal} />
      <RoomView roomId={getPartyRoomId(party.id)} />

      <PartyInviteSheet party={party} {...bindModal('invite')} />
      <MembersSheet party={party} userId={userId} {...bindModal('members')} />
      <LeaderMenu
        party={party}
        onManageMembers={() => setOpenModal('members')}
        onChooseQuest={() => setOpenModal('quest')}
        {...bindModal('menu')}
      />
      <QuestPickerSheet
        hunterRank={getLowestRank(party.members)}
        onSelect={(questId) => void updateParty('setPartyQuest', { partyId: party.id, questId })}
        {...bindModal('quest')}
      />
      <QuestionDialog partyId={party.id} {...bindModal('question')} />
      <MeetupDialog party={party} {...bindModal('meetup')} />
      {party.meetup && <MeetupStepsSheet meetup={party.meetup} {...bindModal('steps')} />}
    </Page>
  )
}
