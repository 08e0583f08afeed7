import type { ErrorCode } from './index'

interface ErrorDetails {
  /** With `invalid_request`: the path of the first invalid field. */
  field?: string
  /** With `rate_limited`, and other refusals that lapse. */
  retryAfterMs?: number
}

/** A refusal as it travels in an HTTP body or a socket reply, under the key `error`. */
export interface ErrorBody extends ErrorDetails {
  code: ErrorCode
}

/** A coded refusal. The server's rules throw it, and the app's clients throw it again. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly details: ErrorDetails

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(details.field ? `${code}: ${details.field}` : code)
    this.name = 'ApiError'
    this.code = code
    this.details = details
  }

  static fromBody({ code, ...details }: ErrorBody): ApiError {
    return new ApiError(code, details)
  }

  toBody(): ErrorBody {
    return { code: this.code, ...this.details }
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code)
}
