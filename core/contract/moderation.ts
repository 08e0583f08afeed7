import { object, string } from 'yup'

import type { Message } from './chat'
import { defineRoute, emptySchema } from './define'
import type { HunterSummary } from './hunter'
import { integerSchema, uuidSchema } from './schemas'

export const REPORTS_TO_HIDE = 3
export const MAX_MUTE_MINUTES = 30 * 24 * 60

export const REPORT_REASONS = ['harassment', 'hate', 'sexual', 'spam', 'cheating', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

/** `restore` closes a subject's reports without a sanction. The others also remove its message. */
export const DECISIONS = ['restore', 'remove', 'mute', 'ban'] as const
export type Decision = (typeof DECISIONS)[number]

export type ModerationActionKind =
  Decision | 'guildRemove' | 'guildMute' | 'grantRole' | 'revokeRole'

/** The open reports about one message, or about one hunter. */
export interface ModerationCase {
  /** The id of the message, or else of the hunter. */
  subjectId: string
  /** Null for a message whose sender has deleted their account. */
  target: HunterSummary | null
  mutedUntil: number | null
  isBanned: boolean
  messageId: string | null
  /** The message among its neighbors, or the hunter's latest public messages. Never redacted. */
  context: Message[]
  /** One for each report. */
  reasons: ReportReason[]
  firstReportedAt: number
}

export interface ModerationQueue {
  /** The most reported first. */
  cases: ModerationCase[]
  caseCount: number
}

export interface ModerationLogEntry {
  id: string
  serial: number
  kind: ModerationActionKind
  /** Null for the operator's command, and once the account is deleted. */
  actor: HunterSummary | null
  target: HunterSummary | null
  messageBody: string | null
  muteMinutes: number | null
  createdAt: number
  undoneAt: number | null
  undoneBy: HunterSummary | null
}

export const moderationErrors = {
  target_protected: 403,
  action_superseded: 409,
  case_closed: 409,
} as const

const muteMinutesSchema = integerSchema(1, MAX_MUTE_MINUTES).optional()

export const moderationRoutes = {
  /** Reports either a hunter or a message. */
  createReport: defineRoute(
    'POST',
    '/reports',
    object({
      userId: uuidSchema.optional(),
      messageId: uuidSchema.optional(),
      reason: string().oneOf(REPORT_REASONS).required(),
    }).test('subject', ({ userId, messageId }) => Boolean(userId) !== Boolean(messageId)),
  ).returns(),
  getModerationQueue: defineRoute('GET', '/moderation/queue', emptySchema, {
    access: 'moderator',
  }).returns<ModerationQueue>(),
  decideCase: defineRoute(
    'POST',
    '/moderation/actions',
    object({
      id: uuidSchema,
      subjectId: uuidSchema,
      decision: string().oneOf(DECISIONS).required(),
      muteMinutes: muteMinutesSchema,
    }).test('mute', ({ decision, muteMinutes }) => (decision === 'mute') === Boolean(muteMinutes)),
    { access: 'moderator' },
  ).returns(),
  /** Removes a guild room's message. With `muteMinutes`, also mutes its sender in that room. */
  moderateGuildMessage: defineRoute(
    'POST',
    '/moderation/guild-actions',
    object({ id: uuidSchema, messageId: uuidSchema, muteMinutes: muteMinutesSchema }),
  ).returns(),
  undoModerationAction: defineRoute(
    'POST',
    '/moderation/actions/:id/undo',
    object({ id: uuidSchema }),
  ).returns(),
  listModerationLog: defineRoute(
    'GET',
    '/moderation/actions',
    object({ beforeSerial: integerSchema(1, Number.MAX_SAFE_INTEGER).optional() }),
    { access: 'moderator' },
  ).returns<{ entries: ModerationLogEntry[]; hasOlder: boolean }>(),
}
