import type { ReportReason } from '../../../core/contract/moderation'
import type { ActionRow, HashKeyRow, NewAction, ReportRow } from './tables'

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

type ActionTarget = Partial<Pick<ActionRow, 'targetId' | 'targetEmailHash'>>

export interface ActionStore {
  insert(action: NewAction): Promise<void>
  findById(actionId: string): Promise<ActionRow | undefined>
  /** Newest first. */
  listBefore(serial: number, limit: number): Promise<ActionRow[]>
  /** The later actions on the same hunter or message that have not been undone. */
  listActiveAfter(action: ActionRow): Promise<ActionRow[]>
  listByTarget(target: { targetId: string } | { targetEmailHash: string }): Promise<ActionRow[]>
  /** The actions that have a `targetEmailHash`. */
  listRetained(): Promise<ActionRow[]>
  /** Returns the updated actions. */
  setTarget(actionIds: readonly string[], target: ActionTarget): Promise<ActionRow[]>
  /** Returns the updated action, or undefined when it had already been undone. */
  markUndone(actionId: string, undoneById: string, now: number): Promise<ActionRow | undefined>
}

export interface HashKeyStore {
  find(purpose: string): Promise<string | undefined>
  /** Returns the stored key, which is `candidate.key` only if the purpose had none. */
  findOrInsert(candidate: HashKeyRow): Promise<string>
}

export interface ModerationStores {
  reports: ReportStore
  moderationActions: ActionStore
  hashKeys: HashKeyStore
}
