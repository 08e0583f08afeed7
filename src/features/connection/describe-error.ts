import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

import type { ErrorCode } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import { ACCOUNT_ERROR_MESSAGES } from '../account/error-messages'
import { CARD_ERROR_MESSAGES } from '../card/error-messages'
import { CHAT_ERROR_MESSAGES } from '../chat/error-messages'
import { HUNT_ERROR_MESSAGES } from '../hunt/error-messages'
import { MODERATION_ERROR_MESSAGES } from '../moderation/error-messages'
import { SOCIAL_ERROR_MESSAGES } from '../social/error-messages'
import { SYNC_ERROR_MESSAGES } from '../sync/error-messages'

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'That didn’t look right. Check what you entered and try again.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  forbidden: 'You aren’t allowed to do that.',
  banned: 'This account was banned for breaking the community rules.',
  not_found: 'That isn’t there anymore.',
  payload_too_large: 'That is too large to send.',
  text_not_allowed: 'That wording breaks the community rules. Please change it.',
  rate_limited: 'That was too many tries in a row.',
  internal: 'Something went wrong on our side. Try again in a moment.',
  unavailable: 'Can’t reach the server. Check your connection and try again.',
  ...ACCOUNT_ERROR_MESSAGES,
  ...SYNC_ERROR_MESSAGES,
  ...SOCIAL_ERROR_MESSAGES,
  ...HUNT_ERROR_MESSAGES,
  ...CHAT_ERROR_MESSAGES,
  ...MODERATION_ERROR_MESSAGES,
  ...CARD_ERROR_MESSAGES,
}

const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.'

/** The sentence that a hunter reads for `error`. `overrides` rewords codes for one screen. */
export function describeError(
  error: unknown,
  overrides: Partial<Record<ErrorCode, string>> = {},
): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE
  // A newer server may send a code that this release does not know.
  const message = overrides[error.code] ?? ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE
  const { retryAfterMs } = error.details
  if (!retryAfterMs) return message
  return `${message} Try again in ${formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' })}.`
}
