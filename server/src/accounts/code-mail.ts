import { CODE_LIFETIME_MINUTES } from '../../../core/contract/accounts'
import type { Mail } from '../kernel/ports'

export function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Whetstone sign-in code',
    text: [
      'Enter this code in Whetstone to sign in:',
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes, on the phone that asked for it.`,
      'Never share it. If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  }
}
