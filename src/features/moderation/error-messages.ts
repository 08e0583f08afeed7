import type { moderationErrors } from '../../../core/contract/moderation'

export const MODERATION_ERROR_MESSAGES: Record<keyof typeof moderationErrors, string> = {}
