import type { Database } from '../../database/tables'
import type { HuntRecordStore } from '../stores'

export function createHuntRecordStore(database: Database): HuntRecordStore {
  return {
    async insertMany(records) {
      if (records.length > 0) await database.insertInto('huntRecords').values(records).execute()
    },
    listByHunter: (userId) =>
      database
        .selectFrom('huntRecords')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('completedAt')
        .execute(),
  }
}
