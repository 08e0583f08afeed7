import type {
  ActionStore,
  HashKeyStore,
  ModerationStores,
  OpenSubject,
  ReportStore,
} from '../../../server/src/moderation/stores'
import type { ActionRow, HashKeyRow, ReportRow } from '../../../server/src/moderation/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'
import { huntersTable } from './accounts'
import { messagesTable } from './chat-tables'

const reportsTable = defineTable<ReportRow>(
  (row) => row.id,
  [
    [huntersTable, (row) => row.targetId],
    [messagesTable, (row) => row.messageId],
  ],
)
const actionsTable = defineTable<ActionRow>((row) => row.id)
const hashKeysTable = defineTable<HashKeyRow>((row) => row.purpose)

function groupBySubject(reports: readonly ReportRow[]): OpenSubject[] {
  const subjects = new Map<string, OpenSubject>()
  for (const { subjectId, targetId, messageId, reason, createdAt } of reports) {
    const subject = subjects.get(subjectId) ?? {
      subjectId,
      targetId,
      messageId,
      reasons: [],
      firstReportedAt: createdAt,
    }
    subject.reasons.push(reason)
    subjects.set(subjectId, subject)
  }
  return [...subjects.values()]
}

function createReportStore(database: MemoryDatabase): ReportStore {
  const reports = database.open(reportsTable)
  const isOpen = (row: ReportRow): boolean => row.actionId === null
  return {
    async tryInsert(report) {
      const { messageId, reporterId } = report
      const isRepeat =
        messageId &&
        reports.find((row) => row.messageId === messageId && row.reporterId === reporterId)
      return !isRepeat && reports.tryInsert(report)
    },
    listOpen: async (subjectId) =>
      reports.list((row) => isOpen(row) && row.subjectId === subjectId),
    listByReporter: async (reporterId) => reports.list((row) => row.reporterId === reporterId),
    listOpenSubjects: async (limit) =>
      groupBySubject(reports.list(isOpen))
        .sort(
          (a, b) => b.reasons.length - a.reasons.length || a.firstReportedAt - b.firstReportedAt,
        )
        .slice(0, limit),
    countOpenSubjects: async () => groupBySubject(reports.list(isOpen)).length,
    close: async (subjectId, actionId) =>
      void reports.updateWhere((row) => isOpen(row) && row.subjectId === subjectId, { actionId }),
    reopen: async (actionId) =>
      void reports.updateWhere((row) => row.actionId === actionId, { actionId: null }),
    detachSender: async (userId) =>
      void reports.updateWhere((row) => row.targetId === userId && row.messageId !== null, {
        targetId: null,
      }),
  }
}

function createActionStore(database: MemoryDatabase): ActionStore {
  const actions = database.open(actionsTable)
  return {
    insert: async (action) => actions.insert({ ...action, serial: actions.list().length + 1 }),
    findById: async (actionId) => actions.get(actionId),
    listBefore: async (serial, limit) =>
      actions
        .list((row) => row.serial < serial)
        .reverse()
        .slice(0, limit),
    listActiveAfter: async ({ targetId, targetEmailHash, messageId, serial }) =>
      actions
        .list((row) => row.serial > serial && row.undoneAt === null)
        .filter(
          (row) =>
            (targetId && row.targetId === targetId) ||
            (targetEmailHash && row.targetEmailHash === targetEmailHash) ||
            (messageId && row.messageId === messageId),
        ),
    listByTarget: async (target) =>
      actions.list((row) =>
        'targetId' in target
          ? row.targetId === target.targetId
          : row.targetEmailHash === target.targetEmailHash,
      ),
    listRetained: async () => actions.list((row) => row.targetEmailHash !== null),
    setTarget: async (actionIds, target) =>
      actions.updateWhere((row) => actionIds.includes(row.id), target),
    markUndone: async (actionId, undoneById, undoneAt) =>
      actions.updateWhere((row) => row.id === actionId && row.undoneAt === null, {
        undoneById,
        undoneAt,
      })[0],
  }
}

function createHashKeyStore(database: MemoryDatabase): HashKeyStore {
  const hashKeys = database.open(hashKeysTable)
  return {
    find: async (purpose) => hashKeys.get(purpose)?.key,
    findOrInsert: async (candidate) =>
      (hashKeys.get(candidate.purpose) ?? hashKeys.put(candidate)).key,
  }
}

export function createMemoryModerationStores(database: MemoryDatabase): ModerationStores {
  return {
    reports: createReportStore(database),
    moderationActions: createActionStore(database),
    hashKeys: createHashKeyStore(database),
  }
}
