import DataLoader from 'dataloader'

import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { SessionStore, SessionWithHunter } from '../stores'

export function createSessionStore(database: Database): SessionStore {
  const joinHunters = () =>
    database.selectFrom('sessions').innerJoin('hunters', 'hunters.id', 'sessions.userId')
  let loader: DataLoader<string, SessionWithHunter | undefined> | undefined

  async function loadSessions(
    tokenHashes: readonly string[],
  ): Promise<(SessionWithHunter | undefined)[]> {
    const rows = await joinHunters()
      .selectAll('hunters')
      .select(['sessions.id as sessionId', 'tokenHash', 'expiresAt'])
      .where('tokenHash', '=', anyOf(tokenHashes))
      .execute()
    const sessions = new Map(
      rows.map(({ tokenHash, sessionId, expiresAt, ...hunter }) => [
        tokenHash,
        { sessionId, expiresAt, hunter },
      ]),
    )
    return tokenHashes.map((tokenHash) => sessions.get(tokenHash))
  }

  return {
    async insert(session) {
      await database.insertInto('sessions').values(session).execute()
    },
    findByTokenHash(tokenHash) {
      // Every request starts here, so those that arrive together share one query.
      loader ??= new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate })
      return loader.load(tokenHash)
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
