import type { ErrorCode } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import type { SendFailure } from '../../storage/chat-outbox'
import { describeError } from '../connection'

export const TIMEOUT_FAILURE: SendFailure = {
  reason: 'You were offline for over a minute.',
  cause: 'transient',
}

const CAUSES_BY_CODE: Partial<Record<ErrorCode, SendFailure['cause']>> = {
  text_not_allowed: 'content',
  invalid_request: 'content',
  payload_too_large: 'content',
  muted: 'room',
  not_room_member: 'room',
  recipient_blocked: 'room',
  recipient_deleted: 'room',
  too_many_conversations: 'room',
}

export function toSendFailure(error: unknown): SendFailure {
  const cause = error instanceof ApiError ? CAUSES_BY_CODE[error.code] : undefined
  return { reason: describeError(error), cause: cause ?? 'transient' }
}
