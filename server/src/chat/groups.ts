import { getGuildRoomId, getPartyRoomId, type GroupKind } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import { GUILD_AUTHORITY } from '../../../core/social/guild-roles'
import type { Context } from '../kernel/context'
import { listGuildMembers } from '../social/guilds/guild-reads'

export interface RoomMember {
  userId: string
  /** A member moderates those of lower authority. It is 0 outside guilds. */
  authority: number
}

export async function listGroupMembers(
  context: Context,
  kind: GroupKind,
  groupId: string,
): Promise<RoomMember[]> {
  if (kind === 'guild') {
    const members = await listGuildMembers(context, groupId)
    return members.map(({ userId, role }) => ({ userId, authority: GUILD_AUTHORITY[role] }))
  }
  const party = await context.stores.parties.find(groupId)
  return party?.members.map(({ userId }) => ({ userId, authority: 0 })) ?? []
}

export async function listGroupRooms({ stores }: Context, userId: string): Promise<RoomIdentity[]> {
  const [seat, guild] = await Promise.all([
    stores.parties.findMember(userId),
    stores.guilds.findByMember(userId),
  ])
  return [
    seat && { id: getPartyRoomId(seat.partyId), peer: null, groupName: null },
    guild && { id: getGuildRoomId(guild.id), peer: null, groupName: guild.name },
  ].filter((room) => room !== undefined)
}
