import { object, string } from 'yup'

import type { GuildMembership } from '../social/guild-roles'
import { defineRoute, emptySchema } from './define'
import type { HunterSummary } from './hunter'
import type { AddressedNotification } from './notification'
import { textSchema, uuidSchema } from './schemas'

export const MAX_FRIENDS = 1_000
export const MAX_BLOCKED_HUNTERS = 1_000

export const socialErrors = {
  hunter_not_found: 404,
  target_is_self: 422,
  /** The caller has blocked that hunter. A hunter is never told that they are blocked. */
  hunter_blocked: 409,
  block_list_full: 409,
  friend_list_full: 409,
  other_friend_list_full: 409,
  invite_expired: 410,
  invitee_in_party: 409,
  invitee_kicked: 403,
  invitee_in_guild: 409,
  already_in_guild: 409,
  guild_full: 409,
  guild_tag_taken: 409,
  not_in_guild: 403,
  guild_role_too_low: 403,
  guild_member_not_found: 404,
} as const

export interface HunterMatch extends HunterSummary {
  /** Null for a match by hunter ID. */
  matchedDiscordName: string | null
}

export interface HunterWithPresence extends HunterSummary {
  isOnline: boolean
}

export interface GuildIdentity {
  id: string
  name: string
  tag: string
}

export type GuildMember = HunterWithPresence & GuildMembership

export interface Guild extends GuildIdentity {
  createdAt: number
  /** The owner, then the others in order of succession. */
  members: GuildMember[]
}

export type InviteSubject =
  | { kind: 'friend' }
  | { kind: 'party'; party: { id: string; questId: string; memberCount: number } }
  | { kind: 'guild'; guild: GuildIdentity & { memberCount: number } }

export type InviteKind = InviteSubject['kind']

export type ReceivedInvite<Kind extends InviteKind = InviteKind> = {
  id: string
  sender: HunterSummary
  expiresAt: number
} & Extract<InviteSubject, { kind: Kind }>

export interface SentInvite {
  id: string
  kind: InviteKind
  recipient: HunterSummary
  /** The party or guild. Null for a friend request. */
  targetId: string | null
}

/** Pending invites, newest first. */
export interface InviteList {
  received: ReceivedInvite[]
  sent: SentInvite[]
}

export function normalizeGuildTag(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s[\]]/g, '')
    .toUpperCase()
}

export const guildFormSchema = object({
  name: textSchema({ min: 3, max: 24 }),
  tag: textSchema({ min: 2, max: 5 })
    .transform((value: unknown) => (typeof value === 'string' ? normalizeGuildTag(value) : value))
    .matches(/^[\p{L}\p{M}\p{N}]*$/u, 'Use only letters and digits.'),
})

const userSchema = object({ userId: uuidSchema })
const inviteSchema = object({ inviteId: uuidSchema })
const guildSchema = object({ guildId: uuidSchema })
const memberSchema = guildSchema.concat(userSchema)

export const socialRoutes = {
  findHunters: defineRoute(
    'GET',
    '/hunters',
    object({ query: string().max(100).required() }),
  ).returns<HunterMatch[]>(),
  listFriends: defineRoute('GET', '/friends', emptySchema).returns<HunterWithPresence[]>(),
  requestFriend: defineRoute('POST', '/friends/requests', userSchema).returns<{
    isFriend: boolean
  }>(),
  removeFriend: defineRoute('DELETE', '/friends/:userId', userSchema).returns(),

  listInvites: defineRoute('GET', '/invites', emptySchema).returns<InviteList>(),
  /** Starts a private party for a caller who is in none. */
  inviteToParty: defineRoute('POST', '/invites/party', userSchema).returns<{ partyId: string }>(),
  acceptInvite: defineRoute('POST', '/invites/:inviteId/accept', inviteSchema).returns(),
  declineInvite: defineRoute('POST', '/invites/:inviteId/decline', inviteSchema).returns(),
  cancelInvite: defineRoute('DELETE', '/invites/:inviteId', inviteSchema).returns(),

  getOwnGuild: defineRoute('GET', '/me/guild', emptySchema).returns<{ guild: Guild | null }>(),
  createGuild: defineRoute(
    'POST',
    '/guilds',
    guildFormSchema.shape({ requestId: uuidSchema }),
  ).returns<{ guildId: string }>(),
  inviteToGuild: defineRoute('POST', '/guilds/:guildId/invites', memberSchema).returns(),
  /** The role `owner` transfers the guild, and the caller becomes an officer. */
  setGuildRole: defineRoute(
    'PUT',
    '/guilds/:guildId/members/:userId/role',
    memberSchema.shape({ role: string().oneOf(['member', 'officer', 'owner']).required() }),
  ).returns(),
  removeGuildMember: defineRoute(
    'DELETE',
    '/guilds/:guildId/members/:userId',
    memberSchema,
  ).returns(),
  leaveGuild: defineRoute('POST', '/guilds/:guildId/leave', guildSchema).returns(),
  disbandGuild: defineRoute('DELETE', '/guilds/:guildId', guildSchema).returns(),

  listBlockedHunters: defineRoute('GET', '/blocks', emptySchema).returns<HunterSummary[]>(),
  blockHunter: defineRoute('PUT', '/blocks/:userId', userSchema).returns(),
  unblockHunter: defineRoute('DELETE', '/blocks/:userId', userSchema).returns(),

  setPushToken: defineRoute(
    'PUT',
    '/me/push-token',
    object({
      pushToken: string()
        .max(1_000)
        .matches(/^[!-~]+$/)
        .nullable()
        .defined(),
    }),
  ).returns(),
}

export type SocialQueryName = 'listFriends' | 'listInvites' | 'getOwnGuild' | 'listBlockedHunters'

export interface SocialServerEvents {
  /** Names the routes whose answers have changed. It holds no state, so its order is irrelevant. */
  'social.refresh': SocialQueryName[]
  notification: AddressedNotification
}
