import type { accountsErrors } from '../../../core/contract/accounts'

export const ACCOUNT_ERROR_MESSAGES: Record<keyof typeof accountsErrors, string> = {
  code_incorrect: 'That code doesn’t match. Check the latest email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
}
