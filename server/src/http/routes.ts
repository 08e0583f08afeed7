import { normalizeIP } from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'

import { routes, type RouteName } from '../../../core/contract'
import type { Route } from '../../../core/contract/define'
import { ApiError } from '../../../core/contract/errors'
import { hasRequestBody } from '../../../core/contract/wire'
import { assertNotBanned } from '../accounts/hunters'
import { authenticate, type Caller } from '../accounts/sessions'
import type { Context } from '../kernel/context'
import type { AnyModule, PublicRequest } from '../kernel/module'
import { parseInput } from '../kernel/parse-input'

/** A flood guard for each caller, route and process. Product limits use `enforceRateLimit`. */
export const MAX_REQUESTS_PER_MINUTE = 1_200

type Handler = (request: PublicRequest<unknown> & Partial<Caller>) => unknown

async function authorize(context: Context, route: Route, request: FastifyRequest): Promise<Caller> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1]
  if (!token) throw new ApiError('unauthorized')
  const caller = await authenticate(context, token)
  if (!route.allowsBanned) assertNotBanned(caller.hunter)
  if (route.access === 'moderator' && caller.hunter.role !== 'mod') throw new ApiError('forbidden')
  return caller
}

function getCaller(request: FastifyRequest): Caller | null {
  return request.getDecorator<Caller | null>('caller')
}

function readInput(route: Route, request: FastifyRequest): unknown {
  const fields = (hasRequestBody(route.method) ? request.body : request.query) ?? {}
  if (typeof fields !== 'object' || Array.isArray(fields)) throw new ApiError('invalid_request')
  return parseInput(route, { ...fields, ...(request.params as object) })
}

function registerRoute(
  app: FastifyInstance,
  context: Context,
  route: Route,
  handler: Handler,
): void {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimitBytes,
    config: {
      rateLimit: {
        hook: 'preParsing',
        max: MAX_REQUESTS_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: (request) => getCaller(request)?.hunter.id ?? normalizeIP(request.ip),
      },
    },
    // Authorizing here refuses an unauthenticated caller before the body is read.
    async onRequest(request) {
      if (route.access === 'public') return
      request.setDecorator('caller', await authorize(context, route, request))
    },
    async handler(request, reply) {
      const output = await handler({
        ...getCaller(request),
        input: readInput(route, request),
        clientAddress: normalizeIP(request.ip),
      })
      reply.header('cache-control', 'no-store')
      if (output === undefined) return reply.code(204).send()
      return reply.type('application/json').send(JSON.stringify(output))
    },
  })
}

export function registerRoutes(
  app: FastifyInstance,
  context: Context,
  modules: readonly AnyModule[],
): void {
  app.decorateRequest('caller', null)
  for (const [name, handler] of modules.flatMap((module) => Object.entries(module.routes))) {
    registerRoute(app, context, routes[name as RouteName], handler as Handler)
  }
}
