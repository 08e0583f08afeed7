import { sql } from 'kysely'

import type { ReportReason } from '../../../core/contract/moderation'
import type { Database } from '../database/tables'
import type { ActionStore, ModerationStores, ReportStore } from './stores'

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
  return {
    async insert(action) {
      await database.insertInto('moderationActions').values(action).execute()
    },
    findById: (actionId) => selectActions().where('id', '=', actionId).executeTakeFirst(),
    listBefore: (serial, limit) =>
      selectActions().where('serial', '<', serial).orderBy('serial', 'desc').limit(limit).execute(),
    listActiveAfter: ({ targetId, messageId, serial }) =>
      selectActions()
        .where((eb) => eb('targetId', '=', targetId).or('messageId', '=', messageId))
        .where('serial', '>', serial)
        .where('undoneAt', 'is', null)
        .execute(),
    async tryMarkUndone(actionId, undoneById, now) {
      const marked = await database
        .updateTable('moderationActions')
        .set({ undoneById, undoneAt: now })
        .where('id', '=', actionId)
        .where('undoneAt', 'is', null)
        .returning('id')
        .executeTakeFirst()
      return marked !== undefined
    },
  }
}

export function createModerationStores(database: Database): ModerationStores {
  return { reports: createReportStore(database), moderationActions: createActionStore(database) }
}
