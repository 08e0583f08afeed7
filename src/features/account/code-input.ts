import { CODE_LENGTH } from '../../../core/contract/accounts'

/** The code's digits in typed or pasted text, which may be spaced, full-width or a whole email. */
export function extractCodeDigits(text: string): string {
  const normalizedText = text.normalize('NFKC')
  const wholeCode = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(normalizedText)?.[0]
  // The last digits, because a paste lands after whatever the field already held.
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(-CODE_LENGTH)
}
