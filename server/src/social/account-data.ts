import type { HunterSummary } from '../../../core/contract/hunter'
import type { Context } from '../kernel/context'
import { listBlockedHunters } from './blocks'
import { leaveGuild, transferOwnedGuild } from './guilds/guild-membership'
import { findOwnGuild } from './guilds/guild-reads'
import { listInvites } from './invites/invite-list'
import { closeInvites } from './invites/invites'

/** A banned hunter can neither follow up on an invite nor run a guild. Everything else is kept. */
export async function suspendSocialActivity(tx: Context, userId: string): Promise<void> {
  await transferOwnedGuild(tx, userId)
  await closeInvites(tx, { fromId: userId }, 'canceled')
}

/** The rows themselves go with the hunter's, by cascade. */
export async function prepareAccountDeletion(tx: Context, userId: string): Promise<void> {
  const { guilds, friendships, blocks } = tx.stores
  const guild = await guilds.findByMember(userId)
  if (guild) await leaveGuild(tx, guild.id, userId)
  await closeInvites(tx, { fromId: userId }, 'canceled')
  await closeInvites(tx, { toId: userId }, 'declined')
  const friendIds = (await friendships.list(userId)).map(({ friendId }) => friendId)
  tx.events.sendToHunters(friendIds, 'social.refresh', ['listFriends'])
  const blockerIds = await blocks.listBlockerIds(userId)
  tx.events.sendToHunters(blockerIds, 'social.refresh', ['listBlockedHunters'])
}

function identifyHunter({
  hunterId,
  displayName,
}: HunterSummary): Pick<HunterSummary, 'hunterId' | 'displayName'> {
  return { hunterId, displayName }
}

export async function exportSocialData(
  context: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const { received, sent } = await listInvites(context, userId)
  const guild = await findOwnGuild(context, userId)
  const member = guild?.members.find(({ id }) => id === userId)
  const friendships = await context.stores.friendships.list(userId)
  const friends = await context.stores.hunters.getSummaries(
    friendships.map(({ friendId }) => friendId),
  )
  return {
    friends: Array.from(friends.values(), identifyHunter),
    blockedHunters: (await listBlockedHunters(context, userId)).map(identifyHunter),
    receivedInvites: received.map(({ kind, sender }) => ({ kind, from: identifyHunter(sender) })),
    sentInvites: sent.map(({ kind, recipient }) => ({ kind, to: identifyHunter(recipient) })),
    guild: guild && {
      name: guild.name,
      tag: guild.tag,
      role: member?.role,
      joinedAt: member?.joinedAt,
    },
  }
}
