import type { Database } from '../database/tables'
import type { CardStores } from './stores'

export function createCardStores(database: Database): CardStores {
  return {
    purchases: {
      list: (userId) =>
        database
          .selectFrom('purchases')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy('purchasedAt')
          .execute(),
      async insert(purchase) {
        await database.insertInto('purchases').values(purchase).execute()
      },
    },
    paidHuntCounts: {
      find: (userId) =>
        database
          .selectFrom('paidHuntCounts')
          .selectAll()
          .where('userId', '=', userId)
          .executeTakeFirst(),
      async put({ userId, ...values }) {
        await database
          .insertInto('paidHuntCounts')
          .values({ userId, ...values })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
          .execute()
      },
    },
  }
}
