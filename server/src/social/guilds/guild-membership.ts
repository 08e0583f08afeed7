import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '../../../../core/common/time'
import type { RouteInput } from '../../../../core/contract'
import { ApiError } from '../../../../core/contract/errors'
import { MAX_GUILD_SIZE } from '../../../../core/social/guild-roles'
import { lockHunter } from '../../accounts/hunters'
import { runOnce } from '../../accounts/run-once'
import type { Context } from '../../kernel/context'
import { enforceRateLimit } from '../../kernel/rate-limit'
import { assertTextAllowed } from '../../moderation/text-filter'
import { closeInvites } from '../invites/invites'
import { addMember, deleteGuild, removeMember, setOwner } from './guild-changes'
import { findGuildMember, lockGuild, type GuildRecord } from './guild-reads'

const CREATE_RATE_LIMITS = [{ limit: 5, windowMs: HOUR_MS }]

async function assertNotInGuild({ stores }: Context, userId: string): Promise<void> {
  if (await stores.guilds.findByMember(userId)) throw new ApiError('already_in_guild')
}

/** The most senior member after the owner who is not banned. */
async function findActiveSuccessorId(
  { stores }: Context,
  guild: GuildRecord,
): Promise<string | undefined> {
  const candidateIds = guild.members.slice(1).map(({ userId }) => userId)
  const accounts = await stores.hunters.listByIds(candidateIds)
  return candidateIds.find((userId) =>
    accounts.some(({ id, bannedAt }) => id === userId && bannedAt === null),
  )
}

/** A hunter is in one guild at most, so entering one answers the invites to all others. */
export async function declineGuildInvites(tx: Context, userId: string): Promise<void> {
  await closeInvites(tx, { kind: 'guild', toId: userId }, 'declined')
}

export function createGuild(
  context: Context,
  ownerId: string,
  { requestId, name, tag }: RouteInput<'createGuild'>,
): Promise<{ guildId: string }> {
  assertTextAllowed(name, 'name')
  assertTextAllowed(tag, 'tag')
  return runOnce(context, { userId: ownerId, requestId }, async (tx) => {
    await lockHunter(tx, ownerId)
    await assertNotInGuild(tx, ownerId)
    await enforceRateLimit(tx, `guild-create:${ownerId}`, CREATE_RATE_LIMITS)
    const guild = { id: randomUUID(), name, tag, ownerId, createdAt: tx.clock.now() }
    if (!(await tx.stores.guilds.tryInsert(guild))) {
      throw new ApiError('guild_tag_taken', { field: 'tag' })
    }
    await addMember(tx, { ...guild, members: [] }, ownerId)
    await declineGuildInvites(tx, ownerId)
    return { guildId: guild.id }
  })
}

/** The hunter must be locked. */
export async function joinGuild(tx: Context, guildId: string, userId: string): Promise<void> {
  await assertNotInGuild(tx, userId)
  const guild = await lockGuild(tx, guildId)
  if (!guild) throw new ApiError('invite_expired')
  if (guild.members.length >= MAX_GUILD_SIZE) throw new ApiError('guild_full')
  await addMember(tx, guild, userId)
}

/** An owner's guild passes to a successor, and is disbanded when there is none. */
export function leaveGuild(context: Context, guildId: string, userId: string): Promise<void> {
  return context.transaction(async (tx) => {
    const guild = await lockGuild(tx, guildId)
    if (!guild || !findGuildMember(guild, userId)) return
    if (guild.ownerId === userId) {
      const successorId = await findActiveSuccessorId(tx, guild)
      if (!successorId) return deleteGuild(tx, guild)
      await setOwner(tx, guild, successorId)
    }
    await removeMember(tx, guild, userId, 'left the guild')
  })
}

/** Transfers any guild that the hunter owns to a successor, and keeps their membership. */
export async function transferOwnedGuild(tx: Context, userId: string): Promise<void> {
  const ownGuild = await tx.stores.guilds.findByMember(userId)
  const guild = ownGuild && (await lockGuild(tx, ownGuild.id))
  if (guild?.ownerId !== userId) return
  const successorId = await findActiveSuccessorId(tx, guild)
  if (successorId) await setOwner(tx, guild, successorId)
}
