import { anyOf } from '../database/expressions'
import type { Database } from '../database/tables'
import type { BuildsStores } from './stores'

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
      listByIds: (userId, buildIds) =>
        selectBuilds(userId).selectAll().where('id', '=', anyOf(buildIds)).execute(),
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
