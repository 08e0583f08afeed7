import type { BuildRow, BuildTotalsRow } from './tables'

export interface BuildStore {
  /** In revision order. */
  listAfter(userId: string, revision: number, limit: number): Promise<BuildRow[]>
  listByIds(userId: string, buildIds: readonly string[]): Promise<BuildRow[]>
  putMany(rows: readonly BuildRow[]): Promise<void>
  /** Deletes up to `limit` rows and returns their count. */
  deleteByOwner(userId: string, limit: number): Promise<number>
  findTotals(userId: string): Promise<BuildTotalsRow | undefined>
  putTotals(totals: BuildTotalsRow): Promise<void>
}

export interface BuildsStores {
  builds: BuildStore
}
