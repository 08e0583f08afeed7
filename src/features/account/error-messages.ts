import type { accountsErrors } from '../../../core/contract/accounts'

export const ACCOUNT_ERROR_MESSAGES: Record<keyof typeof accountsErrors, string> = {}
