import type { ReportReason } from '../../../core/contract/moderation'
import type { ActionRow, NewAction, ReportRow } from './tables'

export interface OpenSubject extends Pick<ReportRow, 'subjectId' | 'targetId' | 'messageId'> {
  reasons: ReportReason[]
  firstReportedAt: number
}

export interface ReportStore {
  /** False when the reporter has already reported that message. */
  tryInsert(report: ReportRow): Promise<boolean>
  listOpen(subjectId: string): Promise<ReportRow[]>
  listByReporter(reporterId: string): Promise<ReportRow[]>
  /** The most reported first, then the oldest. */
  listOpenSubjects(limit: number): Promise<OpenSubject[]>
  countOpenSubjects(): Promise<number>
  close(subjectId: string, actionId: string): Promise<void>
  reopen(actionId: string): Promise<void>
  /** Clears `targetId` in the reports about the hunter's messages, so that they outlive the hunter. */
  detachSender(userId: string): Promise<void>
}

export interface ActionStore {
  insert(action: NewAction): Promise<void>
  findById(actionId: string): Promise<ActionRow | undefined>
  /** Newest first. */
  listBefore(serial: number, limit: number): Promise<ActionRow[]>
  /** The later actions on the same hunter or message that have not been undone. */
  listActiveAfter(action: ActionRow): Promise<ActionRow[]>
  /** False when the action has already been undone. */
  tryMarkUndone(actionId: string, undoneById: string, now: number): Promise<boolean>
}

export interface ModerationStores {
  reports: ReportStore
  moderationActions: ActionStore
}
