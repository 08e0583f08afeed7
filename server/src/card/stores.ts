import type { PaidHuntCountRow, PurchaseRow } from './tables'

export interface PurchaseStore {
  /** Oldest first. */
  list(userId: string): Promise<PurchaseRow[]>
  insert(purchase: PurchaseRow): Promise<void>
}

export interface PaidHuntCountStore {
  find(userId: string): Promise<PaidHuntCountRow | undefined>
  put(row: PaidHuntCountRow): Promise<void>
}

export interface CardStores {
  purchases: PurchaseStore
  paidHuntCounts: PaidHuntCountStore
}
