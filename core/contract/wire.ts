import { SOCKET_PATH } from './common'
import type { HttpMethod, Route } from './define'
import type { ErrorBody } from './errors'
import type { ServerEventName } from './index'

export interface ClientFrame {
  id: number
  event: string
  data: unknown
}

/** Answers the client frame with the same `id`, which is null when that frame was unreadable. */
export interface ReplyFrame {
  id: number | null
  data?: unknown
  error?: ErrorBody
}

export interface EventFrame {
  event: ServerEventName
  data: unknown
}

export type ServerFrame = ReplyFrame | EventFrame

interface HttpRequest {
  method: HttpMethod
  url: string
  body?: object
}

export function hasRequestBody(method: HttpMethod): boolean {
  return method !== 'GET' && method !== 'DELETE'
}

/** Distributes a route's flat `input` over the path and the query string or body. */
export function buildHttpRequest({ method, path }: Route, input: object): HttpRequest {
  const fields = new Map<string, unknown>(Object.entries(input))
  const url = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = fields.get(name)
    fields.delete(name)
    return encodeURIComponent(String(value))
  })
  if (hasRequestBody(method)) return { method, url, body: Object.fromEntries(fields) }

  const parameters = new URLSearchParams()
  for (const [name, value] of fields) {
    if (value === undefined || value === null) continue
    parameters.append(name, typeof value === 'string' ? value : JSON.stringify(value))
  }
  const query = parameters.toString()
  return { method, url: query ? `${url}?${query}` : url }
}

export function getSocketUrl(serverUrl: string): string {
  return serverUrl.replace(/^http/, 'ws').replace(/\/*$/, SOCKET_PATH)
}
