import type { socialErrors } from '../../../core/contract/social'

export const SOCIAL_ERROR_MESSAGES: Record<keyof typeof socialErrors, string> = {}
