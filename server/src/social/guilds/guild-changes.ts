import { getGuildRoomId } from '../../../../core/chat/room-id'
import { closeRoom, postNotice, refreshRooms } from '../../chat/rooms'
import type { Context } from '../../kernel/context'
import { closeInvites } from '../invites/invites'
import type { GuildRecord } from './guild-reads'

// Each function here writes and announces one change. Callers lock the guild and check permission.

/** `changedIds` are the hunters whose membership or role, and so whose chat access, has changed. */
function refreshGuild(tx: Context, guild: GuildRecord, changedIds: readonly string[]): void {
  const memberIds = guild.members.map(({ userId }) => userId)
  tx.events.sendToHunters([...memberIds, ...changedIds], 'social.refresh', ['getOwnGuild'])
  refreshRooms(tx, changedIds)
}

export async function addMember(tx: Context, guild: GuildRecord, userId: string): Promise<void> {
  const takenSeats = new Set(guild.members.map((member) => member.seatIndex))
  let seatIndex = 0
  while (takenSeats.has(seatIndex)) seatIndex++
  await tx.stores.guilds.insertMember({
    userId,
    guildId: guild.id,
    seatIndex,
    isOfficer: false,
    joinedAt: tx.clock.now(),
  })
  const notice = userId === guild.ownerId ? 'founded the guild' : 'joined the guild'
  await postNotice(tx, getGuildRoomId(guild.id), userId, notice)
  refreshGuild(tx, guild, [userId])
}

export async function removeMember(
  tx: Context,
  guild: GuildRecord,
  userId: string,
  notice: string,
): Promise<void> {
  await tx.stores.guilds.deleteMember(userId)
  await closeInvites(tx, { fromId: userId, targetId: guild.id }, 'canceled')
  await postNotice(tx, getGuildRoomId(guild.id), userId, notice)
  refreshGuild(tx, guild, [userId])
}

export async function setOfficer(
  tx: Context,
  guild: GuildRecord,
  userId: string,
  isOfficer: boolean,
): Promise<void> {
  await tx.stores.guilds.setOfficer(userId, isOfficer)
  if (!isOfficer) await closeInvites(tx, { fromId: userId, targetId: guild.id }, 'canceled')
  const notice = isOfficer ? 'is now an officer' : 'is no longer an officer'
  await postNotice(tx, getGuildRoomId(guild.id), userId, notice)
  refreshGuild(tx, guild, [userId])
}

/** The previous owner becomes an officer. */
export async function setOwner(tx: Context, guild: GuildRecord, userId: string): Promise<void> {
  await tx.stores.guilds.setOwner(guild.id, userId)
  await tx.stores.guilds.setOfficer(guild.ownerId, true)
  await postNotice(tx, getGuildRoomId(guild.id), userId, 'now owns the guild')
  refreshGuild(tx, guild, [guild.ownerId, userId])
}

export async function deleteGuild(tx: Context, guild: GuildRecord): Promise<void> {
  await tx.stores.guilds.delete(guild.id)
  await closeInvites(tx, { targetId: guild.id }, 'canceled')
  await closeRoom(tx, getGuildRoomId(guild.id))
  refreshGuild(
    tx,
    guild,
    guild.members.map(({ userId }) => userId),
  )
}
