export interface PurchaseRow {
  userId: string
  itemId: string
  price: number
  purchasedAt: number
}

/** One row per hunter, for the last UTC date on which a hunt paid them. */
export interface PaidHuntCountRow {
  userId: string
  utcDate: string
  huntCount: number
}

export interface CardTables {
  purchases: PurchaseRow
  paidHuntCounts: PaidHuntCountRow
}
