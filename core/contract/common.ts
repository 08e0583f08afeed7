import { object, string } from 'yup'

import { defineClientEvent, emptySchema } from './define'

/** Refusals that any route or socket event can give, with their HTTP statuses. */
export const commonErrors = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  banned: 403,
  not_found: 404,
  payload_too_large: 413,
  text_not_allowed: 422,
  rate_limited: 429,
  internal: 500,
  /** The database is down. The app's clients also raise it when the server does not answer. */
  unavailable: 503,
} as const

export const SOCKET_PATH = '/socket'
/** The WebSocket close code for a session that has ended, or whose hunter is banned. */
export const SESSION_ENDED_CLOSE_CODE = 4401

export const commonClientEvents = {
  /** The first frame on every socket. */
  auth: defineClientEvent(object({ token: string().max(200).required() })).returns<{
    serverTime: number
  }>(),
  ping: defineClientEvent(emptySchema).returns(),
}

export interface CommonServerEvents {
  /** Events may have been lost and the socket has left its channels: refetch, and join again. */
  resync: null
}
