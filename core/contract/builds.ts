import { array, boolean, object } from 'yup'

import { buildSchema } from '../builds/schema'
import type { Build } from '../builds/types'
import { ALLOWS_BANNED, defineRoute } from './define'
import { integerSchema, timestampSchema, uuidSchema } from './schemas'

export const SYNC_PAGE_SIZE = 200
/** Per account, counting deleted builds. */
export const MAX_SYNCED_BUILDS = 100_000
const SYNC_BODY_LIMIT_BYTES = 1024 * 1024

export const buildsErrors = {
  /** The cursor is past the server's history, as after a restored backup. Start again from 0. */
  sync_cursor_unknown: 409,
  build_limit_reached: 409,
} as const

export interface BuildChanges {
  builds: Build[]
  deletions: { id: string; updatedAt: number }[]
}

/** The last revision that a phone has pulled; 0 before its first pull. */
const cursorSchema = integerSchema(0, Number.MAX_SAFE_INTEGER).default(0)

export const buildsRoutes = {
  pullBuilds: defineRoute(
    'GET',
    '/builds',
    object({ cursor: cursorSchema }),
    ALLOWS_BANNED,
  ).returns<BuildChanges & { cursor: number; hasMore: boolean }>(),
  /** The returned cursor passes the phone's own changes, unless it has others still to pull. */
  pushBuilds: defineRoute(
    'PUT',
    '/builds',
    object({
      cursor: cursorSchema,
      builds: array(buildSchema).max(SYNC_PAGE_SIZE).required(),
      deletions: array(object({ id: uuidSchema, updatedAt: timestampSchema }))
        .max(SYNC_PAGE_SIZE)
        .default([]),
      /** At the limit, lists the new builds in `rejectedIds` instead of refusing the whole page. */
      allowsPartial: boolean(),
    }),
    { bodyLimitBytes: SYNC_BODY_LIMIT_BYTES },
  ).returns<{ cursor: number; rejectedIds: string[] }>(),
}

export interface BuildsServerEvents {
  'builds.update': null
}
