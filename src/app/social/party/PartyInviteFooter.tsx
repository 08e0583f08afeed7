import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { SECOND_MS } from '../../../../core/common/time'
import type { ReceivedInvite } from '../../../../core/contract/social'
import { getPartyCapacity, type PartyPreview } from '../../../../core/hunts'
import { Text } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { useRequireHunterProfile } from '../../../features/card/profile-prompt'
import { useServerTime } from '../../../features/connection/use-server-time'
import { formatTimer } from '../../../features/formatting/durations'
import { AnswerButtons } from '../parts/AnswerButtons'

interface PartyInviteFooterProps {
  invite: ReceivedInvite<'party'>
  party: PartyPreview
}

/** Join and Decline, under the party room as an invitee sees it. */
export function PartyInviteFooter({ invite, party }: PartyInviteFooterProps): ReactElement {
  const navigation = useNavigation()
  const requireProfile = useRequireHunterProfile()
  const timeLeft = formatTimer(invite.expiresAt - useServerTime(SECOND_MS))
  const isFull = party.members.length >= getPartyCapacity(party.questId)
  const { displayName } = invite.sender
  return (
    <>
      {isFull ? (
        <Notice
          tone="highlight"
          message={`This party filled up after ${displayName} invited you. You can join if a seat opens.`}
        />
      ) : (
        <Text tone="muted" isTabular className="text-center">
          {displayName} invited you · {timeLeft} left
        </Text>
      )}
      <AnswerButtons
        inviteId={invite.id}
        acceptLabel="Join"
        canAccept={!isFull}
        size="regular"
        prepareToAccept={async () => (await requireProfile()) !== null}
        onDeclined={() => navigation.isFocused() && navigation.goBack()}
      />
    </>
  )
}
