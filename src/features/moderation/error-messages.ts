import type { moderationErrors } from '../../../core/contract/moderation'

export const MODERATION_ERROR_MESSAGES: Record<keyof typeof moderationErrors, string> = {
  target_protected: 'You can’t moderate yourself, or a hunter whose role is as high as yours.',
  action_superseded: 'A later action replaced this one. Undo that one first.',
  case_closed: 'Another moderator has already handled this report.',
}
