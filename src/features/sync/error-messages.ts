import { MAX_SYNCED_BUILDS, type buildsErrors } from '../../../core/contract/builds'
import { formatCount, formatInteger } from '../formatting/numbers'

export const SYNC_ERROR_MESSAGES: Record<keyof typeof buildsErrors, string> = {
  sync_cursor_unknown: 'Your builds couldn’t sync. They are safe on this phone.',
  build_limit_reached: 'Your account can’t sync any more builds. New ones stay on this phone.',
}

export function describeRejectedBuilds(buildCount: number): string {
  return (
    `${formatCount(buildCount, 'new build')} will stay on this phone only: your account has reached ` +
    `its limit of ${formatInteger(MAX_SYNCED_BUILDS)}, counting deleted ones. Your other builds still sync.`
  )
}
