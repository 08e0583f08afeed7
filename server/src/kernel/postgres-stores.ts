import { sql } from 'kysely'

import { anyOf } from '../database/expressions'
import type { Database } from '../database/tables'
import type { KernelStores, PresenceStore, RateLimitStore } from './stores'

function createRateLimitStore(database: Database): RateLimitStore {
  return {
    async tryHit(key, rules, now) {
      const maxLimit = Math.max(...rules.map((rule) => rule.limit))
      const expiresAt = now + Math.max(...rules.map((rule) => rule.windowMs))
      const conditions = rules.map(
        ({ limit, windowMs }) =>
          sql`coalesce(stored.hit_times[${limit}] <= ${now - windowMs}, true)`,
      )
      const { numAffectedRows } = await sql`
        insert into rate_limits as stored values (${key}, array[${now}::bigint], ${expiresAt})
        on conflict (key) do update
        set hit_times = (excluded.hit_times || stored.hit_times)[1:${maxLimit}],
          expires_at = excluded.expires_at
        where ${sql.join(conditions, sql` and `)}
      `.execute(database)
      return Number(numAffectedRows) === 1
    },
    async listHitTimes(key) {
      const row = await database
        .selectFrom('rateLimits')
        .select('hitTimes')
        .where('key', '=', key)
        .executeTakeFirst()
      // pg returns the elements of a bigint array as strings.
      return row?.hitTimes.map(Number) ?? []
    },
    async deleteExpired(now) {
      await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute()
    },
  }
}

function createPresenceStore(database: Database): PresenceStore {
  return {
    async markSeen(userIds, now) {
      // Sorted, so that two processes holding the same hunters cannot deadlock.
      await sql`
        insert into presence
        select user_id, ${now} from unnest(${userIds}::uuid[]) as user_id order by user_id
        on conflict (user_id) do update set last_seen_at = excluded.last_seen_at
      `.execute(database)
    },
    async getLastSeen(userIds) {
      const rows = await database
        .selectFrom('presence')
        .selectAll()
        .where('userId', '=', anyOf(userIds))
        .execute()
      return new Map(rows.map((row) => [row.userId, row.lastSeenAt]))
    },
    async deleteSeenBefore(time) {
      await database.deleteFrom('presence').where('lastSeenAt', '<', time).execute()
    },
  }
}

export function createKernelStores(database: Database): KernelStores {
  return { rateLimits: createRateLimitStore(database), presence: createPresenceStore(database) }
}
