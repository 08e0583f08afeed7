import type { Guild, GuildMember } from '../../../core/contract/social'
import type { GuildRole } from '../../../core/social/guild-roles'
import { callApi, reloadApiQueries } from '../connection'
import { requestConfirmation, type ConfirmationRequest } from '../feedback/confirmation'
import { describeDeparture } from './guild-view'

async function confirmGuildChange(
  confirmation: ConfirmationRequest,
  applyChange: () => Promise<void>,
): Promise<void> {
  if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return
  await applyChange()
  await reloadApiQueries('getOwnGuild')
}

export async function setGuildRole(
  guild: Guild,
  member: GuildMember,
  role: GuildRole,
): Promise<void> {
  await callApi('setGuildRole', { guildId: guild.id, userId: member.id, role })
  await reloadApiQueries('getOwnGuild')
}

export function confirmOwnershipTransfer(guild: Guild, member: GuildMember): Promise<void> {
  return confirmGuildChange(
    {
      title: `Make ${member.displayName} the owner?`,
      message: 'You become an officer. Only the new owner can hand the guild back.',
      confirmLabel: 'Transfer',
    },
    () => callApi('setGuildRole', { guildId: guild.id, userId: member.id, role: 'owner' }),
  )
}

export function confirmRemoveMember(guild: Guild, member: GuildMember): Promise<void> {
  return confirmGuildChange(
    {
      title: `Remove ${member.displayName}?`,
      message: 'They lose the guild chat at once, and need a new invite to come back.',
      confirmLabel: 'Remove',
    },
    () => callApi('removeGuildMember', { guildId: guild.id, userId: member.id }),
  )
}

export function confirmLeaveGuild(guild: Guild, userId: string): Promise<void> {
  return confirmGuildChange(
    {
      title: `Leave ${guild.name}?`,
      message: describeDeparture(guild, userId),
      confirmLabel: 'Leave',
    },
    () => callApi('leaveGuild', { guildId: guild.id }),
  )
}

export function confirmDisband(guild: Guild): Promise<void> {
  return confirmGuildChange(
    {
      title: `Disband ${guild.name}?`,
      message: 'Every member is removed and the guild chat closes. This can’t be undone.',
      confirmLabel: 'Disband',
    },
    () => callApi('disbandGuild', { guildId: guild.id }),
  )
}
