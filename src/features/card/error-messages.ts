import type { cardErrors } from '../../../core/contract/card'

export const CARD_ERROR_MESSAGES: Record<keyof typeof cardErrors, string> = {}
