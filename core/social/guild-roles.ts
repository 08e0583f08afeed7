export const MAX_GUILD_SIZE = 50

/** A member may remove and moderate those of lower authority. */
export const GUILD_AUTHORITY = { member: 0, officer: 1, owner: 2 } as const
export type GuildRole = keyof typeof GUILD_AUTHORITY

export interface GuildMembership {
  role: GuildRole
  joinedAt: number
}

export function canInviteToGuild(role: GuildRole): boolean {
  return role !== 'member'
}

export function canRemoveFromGuild(actorRole: GuildRole, targetRole: GuildRole): boolean {
  return GUILD_AUTHORITY[actorRole] > GUILD_AUTHORITY[targetRole]
}

/** Highest role first, then longest-standing. This is also the order of succession. */
export function compareBySeniority(left: GuildMembership, right: GuildMembership): number {
  return GUILD_AUTHORITY[right.role] - GUILD_AUTHORITY[left.role] || left.joinedAt - right.joinedAt
}
