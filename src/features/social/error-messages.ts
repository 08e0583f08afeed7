import type { socialErrors } from '../../../core/contract/social'
import { MAX_GUILD_SIZE } from '../../../core/social/guild-roles'

export const SOCIAL_ERROR_MESSAGES: Record<keyof typeof socialErrors, string> = {
  hunter_not_found: 'That hunter is no longer on Whetstone.',
  target_is_self: 'That’s you. Choose another hunter.',
  hunter_blocked: 'You blocked this hunter. Unblock them first.',
  block_list_full: 'Your block list is full. Unblock someone in Settings first.',
  friend_list_full: 'Your friends list is full. Remove a friend first.',
  other_friend_list_full: 'That hunter’s friends list is full.',
  invite_expired: 'That invite has expired or was withdrawn. Ask for a new one.',
  invitee_in_party: 'That hunter is already in your party.',
  invitee_kicked: 'That hunter was removed from the party. Only the leader can invite them back.',
  invitee_in_guild: 'That hunter is already in a guild.',
  already_in_guild: 'You’re already in a guild. Leave it first.',
  guild_full: `That guild is full. A guild holds ${MAX_GUILD_SIZE} hunters.`,
  guild_tag_taken: 'Another guild has that tag. Try a different one.',
  not_in_guild: 'You’re no longer in that guild.',
  guild_role_too_low: 'Your role in the guild doesn’t allow that.',
  guild_member_not_found: 'That hunter has left the guild.',
}
