import { ApiError } from '../../../../core/contract/errors'
import type { Account } from '../../../../core/contract/hunter'
import {
  findSeatRefusal,
  MAX_PARTY_SIZE,
  rollQuest,
  type Party,
  type Player,
} from '../../../../core/hunts'
import { lockHunter } from '../../accounts/hunters'
import type { Context } from '../../kernel/context'
import { listBlockPartnerIds } from '../blocks'
import { requirePlayer } from '../guards'
import { cancelRunningSearch } from '../matchmaker/tickets'
import type { PartyRecord } from '../stores'
import { postPartyNotice } from './party-chat'
import { addMember, buildParty, hasMember, removeMember } from './party-record'
import { loadParty } from './party-views'
import { saveParty } from './save-party'

async function lockOwnParty(tx: Context, userId: string): Promise<PartyRecord | undefined> {
  const member = await tx.stores.parties.findMember(userId)
  const [party] = member ? await tx.stores.parties.lock([member.partyId]) : []
  return party && hasMember(party, userId) ? party : undefined
}

/** Locks the hunter, cancels their search, and locks the party that they are in, if any. */
export async function prepareToSeat(
  tx: Context,
  userId: string,
): Promise<{ account: Account; ownParty: PartyRecord | undefined }> {
  const account = await lockHunter(tx, userId)
  await cancelRunningSearch(tx, userId)
  return { account, ownParty: await lockOwnParty(tx, userId) }
}

/** Seats the hunter unless `assertAdmitted` throws. A refusal rolls back, so their search goes on. */
export function joinParty(
  context: Context,
  { partyId, userId }: { partyId: string; userId: string },
  assertAdmitted: (party: PartyRecord, player: Player) => void,
): Promise<Party> {
  return context.transaction(async (tx) => {
    const { account, ownParty } = await prepareToSeat(tx, userId)
    if (ownParty?.id === partyId) return loadParty(tx, ownParty)
    if (ownParty) throw new ApiError('already_in_party')

    const player = requirePlayer(account)
    const blockPartnerIds = await listBlockPartnerIds(tx, [userId])
    const [party] = await tx.stores.parties.lock([partyId])
    if (!party) throw new ApiError('party_closed')
    assertAdmitted(party, player)
    if (blockPartnerIds.some((id) => hasMember(party, id))) throw new ApiError('party_closed')

    const joinedParty = await saveParty(tx, {
      before: party,
      after: addMember(party, player, tx.clock.now()),
    })
    await postPartyNotice(tx, partyId, userId, 'joined the party')
    return joinedParty
  })
}

/** An invitation overrides a post's rank range and an earlier kick. */
export function seatInvitee(context: Context, partyId: string, userId: string): Promise<Party> {
  return joinParty(context, { partyId, userId }, (party, player) => {
    const refusal = findSeatRefusal(player, party)
    if (refusal) throw new ApiError(refusal)
  })
}

/** A new party is private, with a rolled quest. */
export function findOrCreateParty(context: Context, userId: string): Promise<Party> {
  return context.transaction(async (tx) => {
    const { account, ownParty } = await prepareToSeat(tx, userId)
    if (ownParty) return loadParty(tx, ownParty)

    const player = requirePlayer(account)
    const quest = rollQuest({ lowestRank: player.hunterRank, partySize: MAX_PARTY_SIZE })
    const settings = {
      region: account.region,
      questId: quest.id,
      isQuestRolled: true,
      isMatchmaking: false,
    }
    return saveParty(tx, { before: undefined, after: buildParty(settings, player, tx.clock.now()) })
  })
}

export function leaveParty(context: Context, partyId: string, userId: string): Promise<void> {
  return context.transaction(async (tx) => {
    const [party] = await tx.stores.parties.lock([partyId])
    if (!party || !hasMember(party, userId)) return
    const { members } = await saveParty(tx, { before: party, after: removeMember(party, userId) })
    if (members.length > 0) await postPartyNotice(tx, partyId, userId, 'left the party')
  })
}

/** Removes the hunter's ticket, seat and posts, for a ban or an account deletion. */
export function withdrawHunter(context: Context, userId: string): Promise<void> {
  return context.transaction(async (tx) => {
    await tx.stores.hunters.lock([userId])
    await cancelRunningSearch(tx, userId)
    const ownParty = await lockOwnParty(tx, userId)
    const posts = await tx.stores.posts.listByAuthor(userId)
    for (const party of await tx.stores.parties.lock(posts.map(({ partyId }) => partyId))) {
      if (party.post?.authorId !== userId) continue
      await saveParty(tx, { before: party, after: { ...party, post: null } })
    }
    if (ownParty) await leaveParty(tx, ownParty.id, userId)
  })
}

/** Shows the hunter's party their changed profile or cosmetics. */
export function refreshPartyMember(context: Context, account: Account): Promise<void> {
  return context.transaction(async (tx) => {
    const party = await lockOwnParty(tx, account.id)
    if (!party) return
    const members = party.members.map((member) =>
      member.userId === account.id
        ? {
            ...member,
            hunterRank: account.hunterRank ?? member.hunterRank,
            platform: account.platform ?? member.platform,
            crossplay: account.crossplay,
          }
        : member,
    )
    await saveParty(tx, { before: party, after: { ...party, members } })
  })
}
