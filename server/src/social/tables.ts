import type { GuildIdentity, InviteKind } from '../../../core/contract/social'

/** A friendship is stored once in each direction. */
export interface FriendshipRow {
  userId: string
  friendId: string
  since: number
}

export interface InviteRow {
  id: string
  kind: InviteKind
  fromId: string
  toId: string
  /** The party or guild. Null for a friend request. */
  targetId: string | null
  status: 'pending' | 'accepted' | 'declined' | 'canceled' | 'expired'
  /** The recipient has blocked the sender, so only the sender ever sees the invite. */
  isWithheld: boolean
  /** A party invite that the leader sent after kicking the recipient. */
  isReadmission: boolean
  createdAt: number
  expiresAt: number
}

export interface GuildRow extends GuildIdentity {
  ownerId: string
  createdAt: number
}

export interface GuildMemberRow {
  userId: string
  guildId: string
  /** Unique in the guild and below its size limit, which lets the database enforce that limit. */
  seatIndex: number
  isOfficer: boolean
  joinedAt: number
}

export interface SocialTables {
  friendships: FriendshipRow
  invites: InviteRow
  guilds: GuildRow
  guildMembers: GuildMemberRow
}
