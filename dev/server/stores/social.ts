import type {
  FriendshipStore,
  GuildStore,
  InviteFilter,
  InviteStore,
  SocialStores,
} from '../../../server/src/social/stores'
import type {
  FriendshipRow,
  GuildMemberRow,
  GuildRow,
  InviteRow,
} from '../../../server/src/social/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'
import { huntersTable } from './accounts'

const friendshipsTable = defineTable<FriendshipRow>(
  (row) => `${row.userId}:${row.friendId}`,
  [
    [huntersTable, (row) => row.userId],
    [huntersTable, (row) => row.friendId],
  ],
)
const invitesTable = defineTable<InviteRow>(
  (row) => row.id,
  [
    [huntersTable, (row) => row.fromId],
    [huntersTable, (row) => row.toId],
  ],
)
const guildsTable = defineTable<GuildRow>((row) => row.id)
const guildMembersTable = defineTable<GuildMemberRow>(
  (row) => row.userId,
  [
    [huntersTable, (row) => row.userId],
    [guildsTable, (row) => row.guildId],
  ],
)

function createFriendshipStore(database: MemoryDatabase): FriendshipStore {
  const friendships = database.open(friendshipsTable)
  const listByUser = (userId: string) => friendships.list((row) => row.userId === userId)
  return {
    async insert({ userId, friendId, since }) {
      friendships.insert({ userId, friendId, since })
      friendships.insert({ userId: friendId, friendId: userId, since })
    },
    delete: async (userId, friendId) =>
      friendships.delete(`${userId}:${friendId}`) && friendships.delete(`${friendId}:${userId}`),
    has: async (userId, friendId) => friendships.get(`${userId}:${friendId}`) !== undefined,
    count: async (userId) => listByUser(userId).length,
    list: async (userId) => listByUser(userId),
  }
}

function isPendingMatch(row: InviteRow, filter: InviteFilter): boolean {
  const fields = Object.keys(filter) as (keyof InviteFilter)[]
  return row.status === 'pending' && fields.every((field) => row[field] === filter[field])
}

function createInviteStore(database: MemoryDatabase): InviteStore {
  const invites = database.open(invitesTable)
  return {
    insert: async (invite) => invites.insert(invite),
    find: async (inviteId) => invites.get(inviteId),
    listPending: async (filter, now, limit) =>
      invites
        .list((row) => isPendingMatch(row, filter) && row.expiresAt > now)
        .reverse()
        .slice(0, limit),
    updatePending: async (filter, changes) =>
      invites.updateWhere((row) => isPendingMatch(row, filter), changes),
    expirePending: async (now) =>
      invites.updateWhere((row) => row.status === 'pending' && row.expiresAt <= now, {
        status: 'expired',
      }),
    deleteExpiredBefore: async (time) => void invites.deleteWhere((row) => row.expiresAt < time),
  }
}

function createGuildStore(database: MemoryDatabase): GuildStore {
  const guilds = database.open(guildsTable)
  const members = database.open(guildMembersTable)
  const listMembers = (guildId: string) => members.list((row) => row.guildId === guildId)
  return {
    tryInsert: async (guild) =>
      !guilds.find((row) => row.tag === guild.tag) && guilds.tryInsert(guild),
    find: async (guildId) => guilds.get(guildId),
    lock: async (guildId) => guilds.get(guildId),
    async findByMember(userId) {
      const member = members.get(userId)
      return member && guilds.get(member.guildId)
    },
    listWithMemberCounts: async (guildIds) =>
      guilds.getMany(guildIds).map((row) => ({ ...row, memberCount: listMembers(row.id).length })),
    setOwner: async (guildId, ownerId) => void guilds.update(guildId, { ownerId }),
    delete: async (guildId) => void guilds.delete(guildId),
    listMembers: async (guildId) =>
      listMembers(guildId).sort((left, right) => left.seatIndex - right.seatIndex),
    insertMember: async (member) => members.insert(member),
    setOfficer: async (userId, isOfficer) => void members.update(userId, { isOfficer }),
    deleteMember: async (userId) => void members.delete(userId),
  }
}

export function createMemorySocialStores(database: MemoryDatabase): SocialStores {
  return {
    friendships: createFriendshipStore(database),
    invites: createInviteStore(database),
    guilds: createGuildStore(database),
  }
}
