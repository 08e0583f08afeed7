import { randomUUID } from 'node:crypto'

import { getGuildRoomId } from '../../core/chat/room-id'
import { hasErrorCode } from '../../core/contract/errors'
import type { Context } from '../../server/src/kernel/context'
import { addFriend, requestFriend } from '../../server/src/social/friends'
import { inviteToGuild, setGuildRole } from '../../server/src/social/guilds/guild-management'
import { createGuild, joinGuild } from '../../server/src/social/guilds/guild-membership'
import { seedConversation } from './conversation'
import type { SeedContext } from './seed-context'
import { createUnthrottledContext } from './unthrottled-context'

type Logins = SeedContext['logins']

async function seedFriends(tx: Context, { kestrel, wren, osprey, heron }: Logins): Promise<void> {
  for (const friend of [osprey, heron]) await addFriend(tx, kestrel.id, friend.id)
  await requestFriend(tx, wren.id, kestrel.id)
}

async function seedGuild(tx: Context, logins: Logins): Promise<void> {
  const { kestrel, wren, osprey, heron, warden } = logins
  const guild = { name: 'Dune Runners', tag: 'DUNE', requestId: randomUUID() }
  const { guildId } = await createGuild(tx, kestrel.id, guild)
  for (const hunter of [osprey, heron, warden]) await joinGuild(tx, guildId, hunter.id)
  await setGuildRole(tx, kestrel.id, { guildId, userId: osprey.id, role: 'officer' })
  await inviteToGuild(tx, kestrel.id, { guildId, userId: wren.id })
  await seedConversation(tx, getGuildRoomId(guildId), [
    [osprey, 'Guild night is on Friday. Bring traps.'],
  ])
}

export async function seedSocial({ context, logins }: SeedContext): Promise<void> {
  await context.transaction((tx) => seedFriends(createUnthrottledContext(tx), logins))
  try {
    await context.transaction((tx) => seedGuild(createUnthrottledContext(tx), logins))
  } catch (error) {
    // An account made by hand can inherit the guild of an earlier start, and then keeps it.
    if (!hasErrorCode(error, 'guild_tag_taken')) throw error
  }
}
