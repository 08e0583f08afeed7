import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { ErasureStore } from '../stores'

export function createErasureStore(database: Database): ErasureStore {
  const selectErasures = () => database.selectFrom('accountErasures').selectAll()
  return {
    async insert(erasure) {
      await database.insertInto('accountErasures').values(erasure).execute()
    },
    listByIds: (userIds) => selectErasures().where('userId', '=', anyOf(userIds)).execute(),
    lockNext: () => selectErasures().limit(1).forUpdate().skipLocked().executeTakeFirst(),
    async delete(userId) {
      await database.deleteFrom('accountErasures').where('userId', '=', userId).execute()
    },
  }
}
