import { ApiError } from '../../../../core/contract/errors'
import { lockHunter } from '../../accounts/hunters'
import type { Context } from '../../kernel/context'
import { addFriend } from '../friends'
import { declineGuildInvites, joinGuild } from '../guilds/guild-membership'
import type { InviteFilter } from '../stores'
import type { InviteRow } from '../tables'
import { closeInvites } from './invites'
import { joinInvitingParty } from './party-invites'

async function findReceivedInvite(
  { stores }: Context,
  inviteId: string,
  userId: string,
): Promise<InviteRow | undefined> {
  const invite = await stores.invites.find(inviteId)
  return invite?.toId === userId && !invite.isWithheld ? invite : undefined
}

/** One answer covers the invites that several members sent to the same party or guild. */
function getAnswerFilter({ id, toId, targetId }: InviteRow): InviteFilter {
  return targetId === null ? { id } : { toId, targetId }
}

function applyInvite(tx: Context, invite: InviteRow): Promise<void> {
  const { kind, fromId, toId, targetId } = invite
  if (targetId === null) return addFriend(tx, toId, fromId)
  return kind === 'party' ? joinInvitingParty(tx, targetId, invite) : joinGuild(tx, targetId, toId)
}

export function acceptInvite(context: Context, inviteId: string, userId: string): Promise<void> {
  return context.transaction(async (tx) => {
    const unlockedInvite = await findReceivedInvite(tx, inviteId, userId)
    if (unlockedInvite?.kind === 'friend')
      await tx.stores.hunters.lock([userId, unlockedInvite.fromId])
    await lockHunter(tx, userId)

    const invite = await findReceivedInvite(tx, inviteId, userId)
    if (invite?.status === 'accepted') return
    if (invite?.status !== 'pending' || invite.expiresAt <= tx.clock.now()) {
      throw new ApiError('invite_expired')
    }
    await applyInvite(tx, invite)
    // Canceling takes no hunter lock, so the invite may have ended since it was read.
    const acceptedInvites = await closeInvites(tx, getAnswerFilter(invite), 'accepted')
    if (!acceptedInvites.some(({ id }) => id === inviteId)) throw new ApiError('invite_expired')
    if (invite.kind === 'guild') await declineGuildInvites(tx, userId)
  })
}

export async function declineInvite(
  context: Context,
  inviteId: string,
  userId: string,
): Promise<void> {
  const invite = await findReceivedInvite(context, inviteId, userId)
  if (invite?.status === 'pending') await closeInvites(context, getAnswerFilter(invite), 'declined')
}
