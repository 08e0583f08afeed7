import type { Database } from '../../database/tables'
import type { UploadStore } from '../stores'

export function createUploadStore(database: Database): UploadStore {
  return {
    async insert(upload) {
      await database
        .insertInto('uploads')
        .values(upload)
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    },
    findById: (uploadId) =>
      database.selectFrom('uploads').selectAll().where('id', '=', uploadId).executeTakeFirst(),
    async tryClaim(id, uploaderId, roomId) {
      const claimed = await database
        .updateTable('uploads')
        .set({ expiresAt: null })
        .where((eb) => eb.and({ id, uploaderId, roomId }))
        .where('expiresAt', 'is not', null)
        .returning('id')
        .executeTakeFirst()
      return claimed !== undefined
    },
    async deleteExpired(now) {
      await database.deleteFrom('uploads').where('expiresAt', '<=', now).execute()
    },
  }
}
