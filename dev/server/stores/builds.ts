import type { BuildsStores } from '../../../server/src/builds/stores'
import type { BuildRow } from '../../../server/src/builds/tables'
import { defineTable } from '../memory-database'
import type { MemoryDatabase } from '../memory-database'
import { huntersTable } from './accounts'

const buildsTable = defineTable<BuildRow>(
  (row) => `${row.userId}:${row.id}`,
  [[huntersTable, (row) => row.userId]],
)

export function createMemoryBuildsStores(database: MemoryDatabase): BuildsStores {
  const builds = database.open(buildsTable)
  const listInRevisionOrder = (userId: string): BuildRow[] =>
    builds.list((row) => row.userId === userId).sort((a, b) => a.revision - b.revision)
  return {
    builds: {
      listAfter: async (userId, revision, limit) =>
        listInRevisionOrder(userId)
          .filter((row) => row.revision > revision)
          .slice(0, limit),
      listByIds: async (userId, buildIds) =>
        builds.getMany(buildIds.map((id) => `${userId}:${id}`)),
      getLatestRevision: async (userId) => listInRevisionOrder(userId).at(-1)?.revision ?? 0,
      count: async (userId) => listInRevisionOrder(userId).length,
      async putMany(rows) {
        for (const row of rows) builds.put(row)
      },
    },
  }
}
