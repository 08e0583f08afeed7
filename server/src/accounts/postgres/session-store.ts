import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { SessionStore } from '../stores'

export function createSessionStore(database: Database): SessionStore {
  const joinHunters = () =>
    database.selectFrom('sessions').innerJoin('hunters', 'hunters.id', 'sessions.userId')
  return {
    async insert(session) {
      await database.insertInto('sessions').values(session).execute()
    },
    async listByTokenHashes(tokenHashes) {
      const rows = await joinHunters()
        .selectAll('hunters')
        .select(['sessions.id as sessionId', 'tokenHash', 'expiresAt'])
        .where('tokenHash', '=', anyOf(tokenHashes))
        .execute()
      return rows.map(({ sessionId, tokenHash, expiresAt, ...hunter }) => ({
        sessionId,
        tokenHash,
        expiresAt,
        hunter,
      }))
    },
    async filterActiveIds(sessionIds, now) {
      const rows = await joinHunters()
        .select('sessions.id')
        .where('sessions.id', '=', anyOf(sessionIds))
        .where('expiresAt', '>', now)
        .where('bannedAt', 'is', null)
        .execute()
      return rows.map((row) => row.id)
    },
    async extend(sessionId, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('id', '=', sessionId)
        .execute()
    },
    async setPushToken(sessionId, pushToken) {
      await database
        .updateTable('sessions')
        .set({ pushToken: null })
        .where('pushToken', '=', pushToken)
        .execute()
      await database
        .updateTable('sessions')
        .set({ pushToken })
        .where('id', '=', sessionId)
        .execute()
    },
    async listPushTokens(userId, now) {
      const rows = await database
        .selectFrom('sessions')
        .select('pushToken')
        .where('userId', '=', userId)
        .where('expiresAt', '>', now)
        .execute()
      return rows.flatMap((row) => row.pushToken ?? [])
    },
    async delete(sessionId) {
      await database.deleteFrom('sessions').where('id', '=', sessionId).execute()
    },
    async deleteExpired(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
    },
  }
}
