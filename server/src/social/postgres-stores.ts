import type { Database } from '../database/tables'
import { createFriendshipStore } from './postgres/friendship-store'
import { createGuildStore } from './postgres/guild-store'
import { createInviteStore } from './postgres/invite-store'
import type { SocialStores } from './stores'

export function createSocialStores(database: Database): SocialStores {
  return {
    friendships: createFriendshipStore(database),
    invites: createInviteStore(database),
    guilds: createGuildStore(database),
  }
}
