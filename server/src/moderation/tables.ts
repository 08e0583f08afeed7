import type { Generated } from 'kysely'

import type { MessageStatus } from '../../../core/contract/chat'
import type { Account } from '../../../core/contract/hunter'
import type { ModerationActionKind, ReportReason } from '../../../core/contract/moderation'

export interface ReportRow {
  id: string
  /** `messageId`, or `targetId` in a report about a hunter. */
  subjectId: string
  reporterId: string | null
  targetId: string | null
  messageId: string | null
  reason: ReportReason
  /** The action that closed the report. Null while it is open. */
  actionId: string | null
  createdAt: number
}

/** The values that a moderation action can set. Each action holds only the keys that it changes. */
export interface ModeratedState extends Partial<Pick<Account, 'mutedUntil' | 'bannedAt' | 'role'>> {
  messageStatus?: MessageStatus
  roomMutedUntil?: number | null
}

export interface ActionRow {
  id: string
  serial: number
  kind: ModerationActionKind
  actorId: string | null
  targetId: string | null
  /** Stands in for `targetId` while a deleted hunter's ban or mute is in force. */
  targetEmailHash: string | null
  messageId: string | null
  muteMinutes: number | null
  /** What an undo writes back. */
  previousState: ModeratedState
  createdAt: number
  undoneAt: number | null
  undoneById: string | null
}

export type NewAction = Omit<ActionRow, 'serial'>

export interface HashKeyRow {
  purpose: string
  key: string
}

export interface ModerationTables {
  hashKeys: HashKeyRow
  reports: ReportRow
  moderationActions: NewAction & { serial: Generated<number> }
}
