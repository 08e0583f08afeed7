import { sql } from 'kysely'

import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { HunterStore } from '../stores'

export function createHunterStore(database: Database): HunterStore {
  const selectHunters = () => database.selectFrom('hunters').selectAll()
  return {
    async tryInsert(hunter) {
      const inserted = await database
        .insertInto('hunters')
        .values(hunter)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
      return inserted !== undefined
    },
    findById: (userId) => selectHunters().where('id', '=', userId).executeTakeFirst(),
    findByEmail: (email) => selectHunters().where('email', '=', email).executeTakeFirst(),
    findByHunterId: (hunterId) =>
      selectHunters().where('hunterId', '=', hunterId).executeTakeFirst(),
    listByDiscordName: (discordName, limit) =>
      selectHunters()
        .where(sql<boolean>`lower(discord_name) = lower(${discordName})`)
        .orderBy('createdAt')
        .limit(limit)
        .execute(),
    listByIds: (userIds) => selectHunters().where('id', '=', anyOf(userIds)).execute(),
    async getSummaries(userIds) {
      const summaries = await database
        .selectFrom('hunters')
        .select(['id', 'hunterId', 'displayName', 'hunterRank', 'mainWeapon', 'level', 'equipped'])
        .where('id', '=', anyOf(userIds))
        .execute()
      return new Map(summaries.map((summary) => [summary.id, summary]))
    },
    // FOR NO KEY UPDATE lets other transactions insert rows that reference these hunters.
    lock: (userIds) =>
      selectHunters().where('id', '=', anyOf(userIds)).orderBy('id').forNoKeyUpdate().execute(),
    update: (userId, changes) =>
      database
        .updateTable('hunters')
        .set({ ...changes, version: sql`version + 1` })
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirst(),
    async delete(userId) {
      await database.deleteFrom('hunters').where('id', '=', userId).execute()
    },
  }
}
