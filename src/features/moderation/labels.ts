import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds'

import {
  REPORT_REASONS,
  type ModerationLogEntry,
  type ReportReason,
} from '../../../core/contract/moderation'
import { getDisplayName } from '../chat/format'

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or threats',
  hate: 'Hate speech',
  sexual: 'Sexual content',
  spam: 'Spam or scam',
  cheating: 'Cheats or selling',
  other: 'Something else',
}

export function formatMuteDuration(minutes: number): string {
  return formatDistanceStrict(minutesToMilliseconds(minutes), 0)
}

/** Each reason once, as in "Spam or scam ×2". */
export function summarizeReasons(reasons: readonly ReportReason[]): string[] {
  return REPORT_REASONS.flatMap((reason) => {
    const count = reasons.filter((given) => given === reason).length
    if (count === 0) return []
    return count === 1 ? REASON_LABELS[reason] : `${REASON_LABELS[reason]} ×${count}`
  })
}

export function describeAction({
  kind,
  target,
  muteMinutes,
}: Pick<ModerationLogEntry, 'kind' | 'target' | 'muteMinutes'>): string {
  const name = getDisplayName(target)
  const duration = formatMuteDuration(muteMinutes ?? 0)
  const descriptions: Record<ModerationLogEntry['kind'], string> = {
    restore: `Dismissed reports about ${name}`,
    remove: `Removed a message by ${name}`,
    mute: `Muted ${name} for ${duration}`,
    ban: `Banned ${name}`,
    guildRemove: `Removed a guild message by ${name}`,
    guildMute: `Muted ${name} in guild chat for ${duration}`,
    grantRole: `Made ${name} a moderator`,
    revokeRole: `Took the moderator role from ${name}`,
  }
  return descriptions[kind]
}

export function isOperatorAction({ kind }: ModerationLogEntry): boolean {
  return kind === 'grantRole' || kind === 'revokeRole'
}
