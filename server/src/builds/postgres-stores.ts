import { sql } from 'kysely'

import type { Database } from '../database/tables'
import type { BuildsStores } from './stores'
import type { BuildRow } from './tables'

export function createBuildsStores(database: Database): BuildsStores {
  const selectBuilds = (userId: string) =>
    database.selectFrom('builds').where('userId', '=', userId)
  return {
    builds: {
      listAfter: (userId, revision, limit) =>
        selectBuilds(userId)
          .selectAll()
          .where('revision', '>', revision)
          .orderBy('revision')
          .limit(limit)
          .execute(),
      async listByIds(userId, buildIds) {
        // The planner takes any hunter to own few builds, so for `id = any(...)` it reads them all.
        // Only the primary key can serve this ordered seek.
        const { rows } = await sql<BuildRow>`
          select build.* from unnest(${buildIds}::uuid[]) as requested (id), lateral (
            select * from builds where (user_id, id) >= (${userId}, requested.id)
            order by user_id, id limit 1
          ) as build
          where build.user_id = ${userId} and build.id = requested.id
        `.execute(database)
        return rows
      },
      async deleteByOwner(userId, limit) {
        const batch = selectBuilds(userId).select('revision').orderBy('revision').limit(limit)
        const { numDeletedRows } = await database
          .deleteFrom('builds')
          .where('userId', '=', userId)
          .where('revision', '<=', (eb) =>
            eb
              .selectFrom(batch.as('batch'))
              .select(({ fn }) => fn.max('batch.revision').as('last')),
          )
          .executeTakeFirstOrThrow()
        return Number(numDeletedRows)
      },
      findTotals: (userId) =>
        database
          .selectFrom('buildTotals')
          .selectAll()
          .where('userId', '=', userId)
          .executeTakeFirst(),
      async putTotals(totals) {
        await database
          .insertInto('buildTotals')
          .values(totals)
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(totals))
          .execute()
      },
      async putMany(rows) {
        await database
          .insertInto('builds')
          .values(rows)
          .onConflict((conflict) =>
            conflict.columns(['userId', 'id']).doUpdateSet((eb) => ({
              revision: eb.ref('excluded.revision'),
              updatedAt: eb.ref('excluded.updatedAt'),
              content: eb.ref('excluded.content'),
            })),
          )
          .execute()
      },
    },
  }
}
