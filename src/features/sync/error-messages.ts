import type { buildsErrors } from '../../../core/contract/builds'

export const SYNC_ERROR_MESSAGES: Record<keyof typeof buildsErrors, string> = {
  sync_cursor_unknown: 'Your builds couldn’t sync. They are safe on this phone.',
  build_limit_reached: 'Your account can’t sync any more builds. New ones stay on this phone.',
}
