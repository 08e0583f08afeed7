import type { Database } from '../../database/tables'
import type { RequestReceiptStore } from '../stores'

export function createRequestReceiptStore(database: Database): RequestReceiptStore {
  return {
    async tryInsert(receipt) {
      const inserted = await database
        .insertInto('requestReceipts')
        .values(receipt)
        .onConflict((conflict) => conflict.doNothing())
        .returning('requestId')
        .executeTakeFirst()
      return inserted !== undefined
    },
    find: (userId, requestId) =>
      database
        .selectFrom('requestReceipts')
        .selectAll()
        .where((eb) => eb.and({ userId, requestId }))
        .executeTakeFirst(),
    async setResult(userId, requestId, resultJson) {
      await database
        .updateTable('requestReceipts')
        .set({ resultJson })
        .where((eb) => eb.and({ userId, requestId }))
        .execute()
    },
    async deleteExpired(now) {
      await database.deleteFrom('requestReceipts').where('expiresAt', '<=', now).execute()
    },
  }
}
