import { ApiError } from '../../../../core/contract/errors'
import type { HuntState } from '../../../../core/contract/hunt'
import type { Party, PartyPreview } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { hasPartyInvite } from '../../social/invites/invites'
import { hasMember } from './party-record'
import { loadMemberSummaries, loadParty, toPartyPreview } from './party-views'

async function findOwnParty(context: Context, userId: string): Promise<Party | null> {
  const member = await context.stores.parties.findMember(userId)
  const party = member && (await context.stores.parties.find(member.partyId))
  return party && hasMember(party, userId) ? loadParty(context, party) : null
}

export async function requireOwnParty(
  context: Context,
  partyId: string,
  userId: string,
): Promise<Party> {
  const party = await findOwnParty(context, userId)
  if (party?.id !== partyId) throw new ApiError('not_in_party')
  return party
}

export async function getHuntState(context: Context, userId: string): Promise<HuntState> {
  // In this order, a ticket that reads as matched is never reported without its party.
  const ticket = (await context.stores.tickets.findLatest(userId)) ?? null
  return { ticket, party: await findOwnParty(context, userId) }
}

export async function getPartyPreview(
  context: Context,
  partyId: string,
  viewerId: string,
): Promise<PartyPreview> {
  const party = await context.stores.parties.find(partyId)
  const canView =
    party &&
    (party.post || hasMember(party, viewerId) || (await hasPartyInvite(context, partyId, viewerId)))
  if (!canView) throw new ApiError('party_closed')
  return toPartyPreview(party, await loadMemberSummaries(context, [party]))
}
