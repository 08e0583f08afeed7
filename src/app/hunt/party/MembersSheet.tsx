import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { PartyMember } from '../../../../core/hunts'
import { Chip } from '../../../components/atoms'
import { Sheet, type SheetVisibility } from '../../../components/organisms'
import { confirmKick, confirmLeadershipTransfer } from '../../../features/hunt/party/party-actions'
import { MemberList } from './MemberList'
import type { PartyProps } from './party-props'

const LEADER_ACTIONS = [
  { label: 'Make leader', confirm: confirmLeadershipTransfer },
  { label: 'Kick', confirm: confirmKick },
]

export function MembersSheet({
  party,
  userId,
  ...visibility
}: PartyProps & SheetVisibility): ReactElement {
  function renderLeaderActions(member: PartyMember): ReactElement | null {
    if (party.leaderId !== userId || member.id === userId) return null
    return (
      <View className="-mb-2 flex-row flex-wrap gap-x-2">
        {LEADER_ACTIONS.map(({ label, confirm }) => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${member.displayName}`}
            onPress={() => {
              visibility.onClose()
              void confirm(party.id, member)
            }}
          />
        ))}
      </View>
    )
  }

  return (
    <Sheet title="Members" {...visibility}>
      <MemberList
        party={party}
        onOpenCard={visibility.onClose}
        renderActions={renderLeaderActions}
      />
    </Sheet>
  )
}
