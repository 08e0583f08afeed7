import { MINUTE_MS } from '../../../../core/common/time'
import type { RouteInput } from '../../../../core/contract'
import { ApiError } from '../../../../core/contract/errors'
import {
  canInviteToGuild,
  canRemoveFromGuild,
  MAX_GUILD_SIZE,
  type GuildRole,
} from '../../../../core/social/guild-roles'
import type { Context } from '../../kernel/context'
import { enforceRateLimit } from '../../kernel/rate-limit'
import { prepareToInvite, sendInvite } from '../invites/invites'
import { deleteGuild, removeMember, setOfficer, setOwner } from './guild-changes'
import { findGuildMember, lockGuild, type GuildRecord } from './guild-reads'

const ROLE_CHANGE_RATE_LIMITS = [{ limit: 60, windowMs: MINUTE_MS }]

async function lockGuildAsMember(
  tx: Context,
  guildId: string,
  actorId: string,
): Promise<{ guild: GuildRecord; actorRole: GuildRole }> {
  const guild = await lockGuild(tx, guildId)
  const actor = findGuildMember(guild, actorId)
  if (!guild || !actor) throw new ApiError('not_in_guild')
  return { guild, actorRole: actor.role }
}

export function inviteToGuild(
  context: Context,
  actorId: string,
  { guildId, userId }: RouteInput<'inviteToGuild'>,
): Promise<void> {
  return context.transaction(async (tx) => {
    await prepareToInvite(tx, actorId, userId)
    const { guild, actorRole } = await lockGuildAsMember(tx, guildId, actorId)
    if (!canInviteToGuild(actorRole)) throw new ApiError('guild_role_too_low')
    if (await tx.stores.guilds.findByMember(userId)) throw new ApiError('invitee_in_guild')
    if (guild.members.length >= MAX_GUILD_SIZE) throw new ApiError('guild_full')
    await sendInvite(tx, { kind: 'guild', fromId: actorId, toId: userId, targetId: guildId })
  })
}

export function setGuildRole(
  context: Context,
  actorId: string,
  { guildId, userId, role }: RouteInput<'setGuildRole'>,
): Promise<void> {
  return context.transaction(async (tx) => {
    const [account] = await tx.stores.hunters.lock([userId])
    const { guild, actorRole } = await lockGuildAsMember(tx, guildId, actorId)
    const member = findGuildMember(guild, userId)
    if (!account || !member) throw new ApiError('guild_member_not_found')
    // This precedes the permission check, because a repeated transfer comes from a former owner.
    if (member.role === role) return
    if (actorRole !== 'owner') throw new ApiError('guild_role_too_low')
    if (userId === actorId) throw new ApiError('target_is_self')
    if (role === 'owner' && account.bannedAt !== null) throw new ApiError('hunter_not_found')

    await enforceRateLimit(tx, `guild-role:${actorId}`, ROLE_CHANGE_RATE_LIMITS)
    if (role === 'owner') await setOwner(tx, guild, userId)
    else await setOfficer(tx, guild, userId, role === 'officer')
  })
}

export function removeGuildMember(
  context: Context,
  actorId: string,
  { guildId, userId }: RouteInput<'removeGuildMember'>,
): Promise<void> {
  return context.transaction(async (tx) => {
    const { guild, actorRole } = await lockGuildAsMember(tx, guildId, actorId)
    const member = findGuildMember(guild, userId)
    if (!member) return
    if (!canRemoveFromGuild(actorRole, member.role)) throw new ApiError('guild_role_too_low')
    await removeMember(tx, guild, userId, 'was removed from the guild')
  })
}

export function disbandGuild(context: Context, guildId: string, actorId: string): Promise<void> {
  return context.transaction(async (tx) => {
    const guild = await lockGuild(tx, guildId)
    if (!guild) return
    if (guild.ownerId !== actorId) throw new ApiError('guild_role_too_low')
    await deleteGuild(tx, guild)
  })
}
