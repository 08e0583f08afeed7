import type { FastifyBaseLogger } from 'fastify'

import { ApiError } from '../../../core/contract/errors'
import { isDatabaseOutage, isMissingReference } from '../database/errors'

/** Converts anything that a handler threw to a coded refusal, logging what was unexpected. */
export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error
  if (isMissingReference(error)) return new ApiError('not_found')
  log.error({ err: error }, 'Request failed')
  return new ApiError(isDatabaseOutage(error) ? 'unavailable' : 'internal')
}
