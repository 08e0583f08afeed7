import { Agent, request, type IncomingMessage } from 'node:http'
import { text } from 'node:stream/consumers'

import { routes, type RouteInput, type RouteName, type RouteOutput } from '../../core/contract'
import { ApiError, type ErrorBody } from '../../core/contract/errors'
import { buildHttpRequest } from '../../core/contract/wire'

export type ApiCaller = <Name extends RouteName>(
  name: Name,
  input?: RouteInput<Name>,
) => Promise<RouteOutput<Name>>

const agent = new Agent({ keepAlive: true })

/** A Node client for the API that never retries. A refusal rejects with an `ApiError`. */
export function createApiCaller(
  serverUrl: string,
  token?: string,
  extraHeaders: Record<string, string> = {},
): ApiCaller {
  return async <Name extends RouteName>(name: Name, input?: RouteInput<Name>) => {
    const { method, url, body } = buildHttpRequest(routes[name], input ?? {})
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...extraHeaders,
    }
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(serverUrl + url, { method, headers, agent }, resolve)
        .on('error', reject)
        .end(JSON.stringify(body))
    })
    const json = await text(response)
    const reply: unknown = json ? JSON.parse(json) : undefined
    if (response.statusCode === 200 || response.statusCode === 204)
      return reply as RouteOutput<Name>
    throw ApiError.fromBody((reply as { error: ErrorBody }).error)
  }
}
