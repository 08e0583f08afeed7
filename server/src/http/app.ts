import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import {
  fastify,
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify'

import { SECOND_MS } from '../../../core/common/time'
import { errorStatuses } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import { createLoggerOptions, type LogOptions } from '../kernel/logger'
import { toApiError } from '../kernel/to-api-error'

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024
const MAX_PATH_PARAMETER_LENGTH = 200
const REQUEST_TIMEOUT_MS = 60_000
const IDLE_CHECK_INTERVAL_MS = 50

export interface HttpOptions {
  log: LogOptions
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigin?: RegExp
}

function sendError(reply: FastifyReply, error: ApiError): void {
  const { retryAfterMs } = error.details
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS))
  reply.code(errorStatuses[error.code]).send({ error: error.toBody() })
}

function handleError(error: FastifyError, _request: unknown, reply: FastifyReply): void {
  // Only Fastify's own refusals, such as malformed JSON, carry a status code.
  const { statusCode = 500 } = error
  if (statusCode >= 500) sendError(reply, toApiError(error, reply.log))
  else sendError(reply, new ApiError(statusCode === 413 ? 'payload_too_large' : 'invalid_request'))
}

export async function createHttpApp(options: HttpOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    return503OnClosing: false,
    frameworkErrors: handleError,
  })
  await app.register(helmet)
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('rate_limited', { retryAfterMs: ttl }),
  })
  if (options.corsOrigin) {
    await app.register(cors, {
      origin: options.corsOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    })
  }
  app.setErrorHandler(handleError)
  app.setNotFoundHandler((_request, reply) => sendError(reply, new ApiError('not_found')))
  return app
}

/** Resolves once the requests in progress have been answered. */
export async function closeHttpApp(app: FastifyInstance): Promise<void> {
  // Fastify closes idle connections only once, so a busy keep-alive one would linger afterward.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
  await app.close()
  clearInterval(timer)
}
