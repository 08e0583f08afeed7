import type { BuildsStores } from '../../../server/src/builds/stores'
import type { BuildRow, BuildTotalsRow } from '../../../server/src/builds/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'
import { huntersTable } from './accounts'

const buildsTable = defineTable<BuildRow>((row) => `${row.userId}:${row.id}`)
const buildTotalsTable = defineTable<BuildTotalsRow>(
  (row) => row.userId,
  [[huntersTable, (row) => row.userId]],
)

export function createMemoryBuildsStores(database: MemoryDatabase): BuildsStores {
  const builds = database.open(buildsTable)
  const totals = database.open(buildTotalsTable)
  return {
    builds: {
      listAfter: async (userId, revision, limit) =>
        builds
          .list((row) => row.userId === userId && row.revision > revision)
          .sort((a, b) => a.revision - b.revision)
          .slice(0, limit),
      listByIds: async (userId, buildIds) =>
        builds.getMany(buildIds.map((id) => `${userId}:${id}`)),
      async deleteByOwner(userId, limit) {
        const rows = builds.list((row) => row.userId === userId).slice(0, limit)
        for (const { id } of rows) builds.delete(`${userId}:${id}`)
        return rows.length
      },
      findTotals: async (userId) => totals.get(userId),
      putTotals: async (row) => void totals.put(row),
      async putMany(rows) {
        for (const row of rows) builds.put(row)
      },
    },
  }
}
