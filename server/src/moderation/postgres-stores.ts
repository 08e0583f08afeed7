import { sql } from 'kysely'

import type { ReportReason } from '../../../core/contract/moderation'
import { anyOf } from '../database/expressions'
import type { Database } from '../database/tables'
import type { ActionStore, HashKeyStore, ModerationStores, ReportStore } from './stores'

function createReportStore(database: Database): ReportStore {
  const selectOpenReports = () => database.selectFrom('reports').where('actionId', 'is', null)
  return {
    async tryInsert(report) {
      const inserted = await database
        .insertInto('reports')
        .values(report)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
      return inserted !== undefined
    },
    listOpen: (subjectId) =>
      selectOpenReports().selectAll().where('subjectId', '=', subjectId).execute(),
    listByReporter: (reporterId) =>
      database.selectFrom('reports').selectAll().where('reporterId', '=', reporterId).execute(),
    listOpenSubjects: (limit) =>
      selectOpenReports()
        .select((eb) => [
          'subjectId',
          'targetId',
          'messageId',
          sql<ReportReason[]>`array_agg(reason order by created_at)`.as('reasons'),
          eb.fn.min('createdAt').as('firstReportedAt'),
        ])
        .groupBy(['subjectId', 'targetId', 'messageId'])
        .orderBy(sql`count(*)`, 'desc')
        .orderBy('firstReportedAt')
        .limit(limit)
        .execute(),
    async countOpenSubjects() {
      const { count } = await selectOpenReports()
        .select((eb) => eb.fn.count<number>('subjectId').distinct().as('count'))
        .executeTakeFirstOrThrow()
      return count
    },
    async close(subjectId, actionId) {
      await database
        .updateTable('reports')
        .set({ actionId })
        .where('subjectId', '=', subjectId)
        .where('actionId', 'is', null)
        .execute()
    },
    async reopen(actionId) {
      await database
        .updateTable('reports')
        .set({ actionId: null })
        .where('actionId', '=', actionId)
        .execute()
    },
    async detachSender(userId) {
      await database
        .updateTable('reports')
        .set({ targetId: null })
        .where('targetId', '=', userId)
        .where('messageId', 'is not', null)
        .execute()
    },
  }
}

function createActionStore(database: Database): ActionStore {
  const selectActions = () => database.selectFrom('moderationActions').selectAll()
  const updateActions = () => database.updateTable('moderationActions').returningAll()
  return {
    async insert(action) {
      await database.insertInto('moderationActions').values(action).execute()
    },
    findById: (actionId) => selectActions().where('id', '=', actionId).executeTakeFirst(),
    listBefore: (serial, limit) =>
      selectActions().where('serial', '<', serial).orderBy('serial', 'desc').limit(limit).execute(),
    listActiveAfter: ({ targetId, targetEmailHash, messageId, serial }) =>
      selectActions()
        .where((eb) =>
          eb('targetId', '=', targetId)
            .or('targetEmailHash', '=', targetEmailHash)
            .or('messageId', '=', messageId),
        )
        .where('serial', '>', serial)
        .where('undoneAt', 'is', null)
        .execute(),
    listByTarget: (target) =>
      selectActions()
        .where((eb) => eb.and(target))
        .execute(),
    listRetained: () => selectActions().where('targetEmailHash', 'is not', null).execute(),
    setTarget: (actionIds, target) =>
      updateActions().set(target).where('id', '=', anyOf(actionIds)).execute(),
    markUndone: (actionId, undoneById, now) =>
      updateActions()
        .set({ undoneById, undoneAt: now })
        .where('id', '=', actionId)
        .where('undoneAt', 'is', null)
        .executeTakeFirst(),
  }
}

function createHashKeyStore(database: Database): HashKeyStore {
  return {
    async find(purpose) {
      const row = await database
        .selectFrom('hashKeys')
        .select('key')
        .where('purpose', '=', purpose)
        .executeTakeFirst()
      return row?.key
    },
    async findOrInsert(candidate) {
      // The update changes nothing, but makes the statement return the existing row.
      const { key } = await database
        .insertInto('hashKeys')
        .values(candidate)
        .onConflict((conflict) =>
          conflict.column('purpose').doUpdateSet({ purpose: candidate.purpose }),
        )
        .returning('key')
        .executeTakeFirstOrThrow()
      return key
    },
  }
}

export function createModerationStores(database: Database): ModerationStores {
  return {
    reports: createReportStore(database),
    moderationActions: createActionStore(database),
    hashKeys: createHashKeyStore(database),
  }
}
