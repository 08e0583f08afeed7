import type { FriendshipRow, GuildMemberRow, GuildRow, InviteRow } from './tables'

export interface FriendshipStore {
  /** Stores both directions. */
  insert(friendship: FriendshipRow): Promise<void>
  /** Deletes both directions. False when the hunters were not friends. */
  delete(userId: string, friendId: string): Promise<boolean>
  has(userId: string, friendId: string): Promise<boolean>
  count(userId: string): Promise<number>
  list(userId: string): Promise<FriendshipRow[]>
}

/** Matches the invites that equal it in every field that it has. */
export type InviteFilter = Partial<
  Pick<InviteRow, 'id' | 'kind' | 'fromId' | 'toId' | 'targetId' | 'isWithheld'>
>

export interface InviteStore {
  insert(invite: InviteRow): Promise<void>
  find(inviteId: string): Promise<InviteRow | undefined>
  /** Those unexpired at `now`, newest first. */
  listPending(filter: InviteFilter, now: number, limit: number): Promise<InviteRow[]>
  /** Returns the updated rows. */
  updatePending(
    filter: InviteFilter,
    changes: Partial<Pick<InviteRow, 'status' | 'isWithheld'>>,
  ): Promise<InviteRow[]>
  /** Returns each expired invite to exactly one of the processes that race for it. */
  expirePending(now: number): Promise<InviteRow[]>
  deleteExpiredBefore(time: number): Promise<void>
}

export interface GuildStore {
  /** False when the tag is taken. The owner must be added in the same transaction. */
  tryInsert(guild: GuildRow): Promise<boolean>
  find(guildId: string): Promise<GuildRow | undefined>
  /** Every change to a guild or its members holds this lock until its transaction ends. */
  lock(guildId: string): Promise<GuildRow | undefined>
  findByMember(userId: string): Promise<GuildRow | undefined>
  listWithMemberCounts(guildIds: readonly string[]): Promise<(GuildRow & { memberCount: number })[]>
  setOwner(guildId: string, ownerId: string): Promise<void>
  delete(guildId: string): Promise<void>
  /** In seat order. */
  listMembers(guildId: string): Promise<GuildMemberRow[]>
  insertMember(member: GuildMemberRow): Promise<void>
  setOfficer(userId: string, isOfficer: boolean): Promise<void>
  deleteMember(userId: string): Promise<void>
}

export interface SocialStores {
  friendships: FriendshipStore
  invites: InviteStore
  guilds: GuildStore
}
