import type { Database } from '../../database/tables'
import type { SignInAttemptStore } from '../stores'

export function createSignInAttemptStore(database: Database): SignInAttemptStore {
  const lockAttempts = () => database.selectFrom('signInAttempts').selectAll().forUpdate()
  const deleteAttempts = () => database.deleteFrom('signInAttempts')
  return {
    async insert(attempt) {
      await database.insertInto('signInAttempts').values(attempt).execute()
    },
    lock: (idHash) => lockAttempts().where('idHash', '=', idHash).executeTakeFirst(),
    lockByTokenHash: (tokenHash) =>
      lockAttempts().where('tokenHash', '=', tokenHash).executeTakeFirst(),
    async update(idHash, changes) {
      await database
        .updateTable('signInAttempts')
        .set(changes)
        .where('idHash', '=', idHash)
        .execute()
    },
    async deleteByEmail(email) {
      await deleteAttempts().where('email', '=', email).execute()
    },
    async deleteExpired(now) {
      await deleteAttempts().where('expiresAt', '<=', now).execute()
    },
  }
}
