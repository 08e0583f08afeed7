import type { Guild } from '../../../core/contract/social'
import { MAX_GUILD_SIZE, type GuildRole } from '../../../core/social/guild-roles'

export const GUILD_ROLE_NAMES: Record<GuildRole, string> = {
  owner: 'Owner',
  officer: 'Officer',
  member: 'Member',
}

export function getOwnRole({ members }: Guild, userId: string): GuildRole {
  return members.find(({ id }) => id === userId)?.role ?? 'member'
}

export function formatGuildSize(memberCount: number): string {
  return `${memberCount} of ${MAX_GUILD_SIZE} hunters`
}

/** What leaving does, for the confirmation dialog. */
export function describeDeparture(guild: Guild, userId: string): string {
  const rejoinNotice = 'You’ll need a new invite to come back.'
  if (getOwnRole(guild, userId) !== 'owner') return rejoinNotice
  const successor = guild.members[1]
  return successor
    ? `${successor.displayName} is next in line to own the guild. ${rejoinNotice}`
    : 'You’re its last member, so the guild and its chat will be closed for good.'
}
