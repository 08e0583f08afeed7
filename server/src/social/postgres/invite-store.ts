import type { Database } from '../../database/tables'
import type { InviteStore } from '../stores'

export function createInviteStore(database: Database): InviteStore {
  const selectInvites = () => database.selectFrom('invites').selectAll()
  const updatePending = () =>
    database.updateTable('invites').where('status', '=', 'pending').returningAll()
  return {
    async insert(invite) {
      await database.insertInto('invites').values(invite).execute()
    },
    find: (inviteId) => selectInvites().where('id', '=', inviteId).executeTakeFirst(),
    listPending: (filter, now, limit) =>
      selectInvites()
        .where((eb) => eb.and({ ...filter, status: 'pending' }))
        .where('expiresAt', '>', now)
        .orderBy('createdAt', 'desc')
        .limit(limit)
        .execute(),
    updatePending: (filter, changes) =>
      updatePending()
        .set(changes)
        .where((eb) => eb.and(filter))
        .execute(),
    expirePending: (now) =>
      updatePending().set({ status: 'expired' }).where('expiresAt', '<=', now).execute(),
    async deleteExpiredBefore(time) {
      await database.deleteFrom('invites').where('expiresAt', '<', time).execute()
    },
  }
}
