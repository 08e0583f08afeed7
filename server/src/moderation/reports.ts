import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '../../../core/common/time'
import type { RouteInput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import { REPORTS_TO_HIDE } from '../../../core/contract/moderation'
import { requireMessageAccess } from '../chat/members'
import { setMessageStatus } from '../chat/rooms'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { lockSubject, type SubjectIds } from './subject'

type ReportInput = RouteInput<'createReport'>

const REPORT_LIMITS = [{ limit: 30, windowMs: HOUR_MS }]

async function resolveSubjectIds(
  tx: Context,
  reporterId: string,
  { userId, messageId }: ReportInput,
): Promise<SubjectIds> {
  if (!messageId) return { targetId: userId ?? null, messageId: null }
  const message = await requireMessageAccess(
    tx,
    await tx.stores.messages.findById(messageId),
    reporterId,
  )
  return { targetId: message.senderId, messageId }
}

/** A hunter's second report of the same message, or of a hunter still under review, does nothing. */
export function createReport(
  context: Context,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  return context.transaction(async (tx) => {
    const subjectIds = await resolveSubjectIds(tx, reporterId, input)
    if (subjectIds.targetId === reporterId) throw new ApiError('forbidden')
    const { target, message } = await lockSubject(tx, subjectIds)
    const subjectId = message?.id ?? target?.id
    if (!subjectId) throw new ApiError('not_found')
    if (message?.status === 'removed' || message?.status === 'erased') return

    const openReports = await tx.stores.reports.listOpen(subjectId)
    if (openReports.some((report) => report.reporterId === reporterId)) return
    await enforceRateLimit(tx, `report:${reporterId}`, REPORT_LIMITS)
    const isNew = await tx.stores.reports.tryInsert({
      id: randomUUID(),
      targetId: target?.id ?? null,
      messageId: subjectIds.messageId,
      subjectId,
      reporterId,
      reason: input.reason,
      actionId: null,
      createdAt: tx.clock.now(),
    })
    if (isNew && message?.status === 'visible' && openReports.length + 1 >= REPORTS_TO_HIDE) {
      await setMessageStatus(tx, message, 'hidden')
    }
  })
}
