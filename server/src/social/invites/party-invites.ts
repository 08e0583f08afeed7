import { findQuest } from '../../../../core/catalog'
import { ApiError } from '../../../../core/contract/errors'
import { getPartyCapacity } from '../../../../core/hunts'
import { findOrCreateParty, seatInvitee } from '../../hunt/party/membership'
import { hasMember } from '../../hunt/party/party-record'
import type { PartyRecord } from '../../hunt/stores'
import type { Context } from '../../kernel/context'
import type { InviteRow } from '../tables'
import { prepareToInvite, sendInvite } from './invites'

async function requireParty({ stores }: Context, partyId: string): Promise<PartyRecord> {
  const party = await stores.parties.find(partyId)
  if (!party) throw new ApiError('party_closed')
  return party
}

export function inviteToParty(
  context: Context,
  fromId: string,
  toId: string,
): Promise<{ partyId: string }> {
  return context.transaction(async (tx) => {
    const sender = await prepareToInvite(tx, fromId, toId)
    const { id: partyId } = await findOrCreateParty(tx, fromId)
    const party = await requireParty(tx, partyId)
    if (hasMember(party, toId)) throw new ApiError('invitee_in_party')
    if (party.members.length >= getPartyCapacity(party.questId)) throw new ApiError('party_full')
    const isReadmission = party.kickedIds.includes(toId)
    if (isReadmission && party.leaderId !== fromId) throw new ApiError('invitee_kicked')

    await sendInvite(
      tx,
      { kind: 'party', fromId, toId, targetId: partyId, isReadmission },
      {
        kind: 'partyInvite',
        title: `${sender.displayName} invited you to a party`,
        body: findQuest(party.questId)?.name ?? '',
      },
    )
    return { partyId }
  })
}

/** An invite lapses when its sender leaves, or when its recipient is kicked after it was sent. */
export function isPartyInviteValid(party: PartyRecord, invite: InviteRow): boolean {
  const isKicked = party.kickedIds.includes(invite.toId)
  return hasMember(party, invite.fromId) && (!isKicked || invite.isReadmission)
}

export async function joinInvitingParty(
  tx: Context,
  partyId: string,
  invite: InviteRow,
): Promise<void> {
  const party = await requireParty(tx, partyId)
  if (hasMember(party, invite.toId)) return
  if (!isPartyInviteValid(party, invite)) throw new ApiError('invite_expired')
  await seatInvitee(tx, partyId, invite.toId)
}
