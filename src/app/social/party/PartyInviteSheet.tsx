import type { ReactElement } from 'react'

import { getPartyCapacity, type Party } from '../../../../core/hunts'
import type { SheetVisibility } from '../../../components/organisms'
import { inviteToParty } from '../../../features/social/invite-actions'
import { InviteSheet } from '../InviteSheet'

export function PartyInviteSheet({
  party,
  ...visibility
}: SheetVisibility & { party: Party }): ReactElement {
  return (
    <InviteSheet
      kind="party"
      group={party}
      capacity={getPartyCapacity(party.questId)}
      sendInvite={inviteToParty}
      {...visibility}
    />
  )
}
