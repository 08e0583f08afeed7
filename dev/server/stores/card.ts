import type { CardStores } from '../../../server/src/card/stores'
import type { PaidHuntCountRow, PurchaseRow } from '../../../server/src/card/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'
import { huntersTable } from './accounts'

const purchasesTable = defineTable<PurchaseRow>(
  (row) => `${row.userId}:${row.itemId}`,
  [[huntersTable, (row) => row.userId]],
)
const paidHuntCountsTable = defineTable<PaidHuntCountRow>(
  (row) => row.userId,
  [[huntersTable, (row) => row.userId]],
)

export function createMemoryCardStores(database: MemoryDatabase): CardStores {
  const purchases = database.open(purchasesTable)
  const paidHuntCounts = database.open(paidHuntCountsTable)
  return {
    purchases: {
      list: async (userId) => purchases.list((row) => row.userId === userId),
      insert: async (purchase) => purchases.insert(purchase),
    },
    paidHuntCounts: {
      find: async (userId) => paidHuntCounts.get(userId),
      put: async (row) => void paidHuntCounts.put(row),
    },
  }
}
