import type { Guild } from '../../../../core/contract/social'
import { compareBySeniority, type GuildRole } from '../../../../core/social/guild-roles'
import type { Context } from '../../kernel/context'
import { listHuntersWithPresence } from '../hunters'
import type { GuildMemberRow, GuildRow } from '../tables'

export type GuildMemberRecord = GuildMemberRow & { role: GuildRole }

export interface GuildRecord extends GuildRow {
  /** The owner, then the others in order of succession. */
  members: GuildMemberRecord[]
}

function getRole(guild: GuildRow, member: GuildMemberRow): GuildRole {
  if (member.userId === guild.ownerId) return 'owner'
  return member.isOfficer ? 'officer' : 'member'
}

async function loadMembers(
  { stores }: Context,
  guild: GuildRow | undefined,
): Promise<GuildRecord | undefined> {
  if (!guild) return undefined
  const rows = await stores.guilds.listMembers(guild.id)
  const members = rows.map((row) => ({ ...row, role: getRole(guild, row) }))
  return { ...guild, members: members.sort(compareBySeniority) }
}

export function findGuildMember(
  guild: GuildRecord | undefined,
  userId: string,
): GuildMemberRecord | undefined {
  return guild?.members.find((member) => member.userId === userId)
}

export async function lockGuild(tx: Context, guildId: string): Promise<GuildRecord | undefined> {
  return loadMembers(tx, await tx.stores.guilds.lock(guildId))
}

/** Empty for a guild that does not exist. */
export async function listGuildMembers(
  context: Context,
  guildId: string,
): Promise<GuildMemberRecord[]> {
  const guild = await loadMembers(context, await context.stores.guilds.find(guildId))
  return guild?.members ?? []
}

export async function findOwnGuild(context: Context, userId: string): Promise<Guild | null> {
  const guild = await loadMembers(context, await context.stores.guilds.findByMember(userId))
  if (!guild || !findGuildMember(guild, userId)) return null
  const hunters = await listHuntersWithPresence(
    context,
    guild.members.map((member) => member.userId),
  )
  const members = guild.members.flatMap(({ userId: memberId, role, joinedAt }) => {
    const hunter = hunters.find(({ id }) => id === memberId)
    return hunter ? { ...hunter, role, joinedAt } : []
  })
  return { id: guild.id, name: guild.name, tag: guild.tag, createdAt: guild.createdAt, members }
}
