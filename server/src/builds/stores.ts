import type { BuildRow, BuildTotalsRow } from './tables'

export interface BuildStore {
  /** In revision order. */
  listAfter(userId: string, revision: number, limit: number): Promise<BuildRow[]>
  listByIds(userId: string, buildIds: readonly string[]): Promise<BuildRow[]>
  putMany(rows: readonly BuildRow[]): Promise<void>
  findTotals(userId: string): Promise<BuildTotalsRow | undefined>
  putTotals(totals: BuildTotalsRow): Promise<void>
}

export interface BuildsStores {
  builds: BuildStore
}
