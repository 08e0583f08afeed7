import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { GuildStore } from '../stores'

export function createGuildStore(database: Database): GuildStore {
  const selectGuild = (guildId: string) =>
    database.selectFrom('guilds').selectAll().where('id', '=', guildId)
  const joinMembers = () =>
    database
      .selectFrom('guilds')
      .innerJoin('guildMembers', 'guildMembers.guildId', 'guilds.id')
      .selectAll('guilds')
  return {
    async tryInsert(guild) {
      const inserted = await database
        .insertInto('guilds')
        .values(guild)
        .onConflict((conflict) => conflict.column('tag').doNothing())
        .returning('id')
        .executeTakeFirst()
      return inserted !== undefined
    },
    find: (guildId) => selectGuild(guildId).executeTakeFirst(),
    lock: (guildId) => selectGuild(guildId).forUpdate().executeTakeFirst(),
    findByMember: (userId) => joinMembers().where('userId', '=', userId).executeTakeFirst(),
    listWithMemberCounts: (guildIds) =>
      joinMembers()
        .select((eb) => eb.fn.countAll<number>().as('memberCount'))
        .where('guilds.id', '=', anyOf(guildIds))
        .groupBy('guilds.id')
        .execute(),
    async setOwner(guildId, ownerId) {
      await database.updateTable('guilds').set({ ownerId }).where('id', '=', guildId).execute()
    },
    async delete(guildId) {
      await database.deleteFrom('guilds').where('id', '=', guildId).execute()
    },
    listMembers: (guildId) =>
      database
        .selectFrom('guildMembers')
        .selectAll()
        .where('guildId', '=', guildId)
        .orderBy('seatIndex')
        .execute(),
    async insertMember(member) {
      await database.insertInto('guildMembers').values(member).execute()
    },
    async setOfficer(userId, isOfficer) {
      await database
        .updateTable('guildMembers')
        .set({ isOfficer })
        .where('userId', '=', userId)
        .execute()
    },
    async deleteMember(userId) {
      await database.deleteFrom('guildMembers').where('userId', '=', userId).execute()
    },
  }
}
