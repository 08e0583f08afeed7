import type { moderationRoutes } from '../../../core/contract/moderation'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { decideCase, moderateGuildMessage, undoAction } from './actions'
import { listModerationLog } from './log'
import { getModerationQueue } from './queue'
import { createReport } from './reports'
import { purgeRetainedSanctions, retainSanctions } from './retained-sanctions'

export function createModerationModule(
  context: ServerContext,
): ServerModule<typeof moderationRoutes> {
  return {
    routes: {
      createReport: ({ hunter, input }) => createReport(context, hunter.id, input),
      getModerationQueue: () => getModerationQueue(context),
      decideCase: ({ hunter, input }) => decideCase(context, hunter.id, input),
      moderateGuildMessage: ({ hunter, input }) => moderateGuildMessage(context, hunter.id, input),
      undoModerationAction: ({ hunter, input }) => undoAction(context, hunter, input.id),
      listModerationLog: ({ input }) => listModerationLog(context, input.beforeSerial),
    },
    purge: () => purgeRetainedSanctions(context),
    async deleteAccount(tx, hunter, { eraseMessages }) {
      await retainSanctions(tx, hunter)
      // Text that stays visible, or hidden, still needs its review.
      if (!eraseMessages) await tx.stores.reports.detachSender(hunter.id)
    },
    async exportData(hunter) {
      const reports = await context.stores.reports.listByReporter(hunter.id)
      return {
        reports: reports.map(({ subjectId, reason, createdAt }) => ({
          subjectId,
          reason,
          createdAt,
        })),
      }
    },
  }
}
