import type { chatErrors } from '../../../core/contract/chat'

export const CHAT_ERROR_MESSAGES: Record<keyof typeof chatErrors, string> = {}
