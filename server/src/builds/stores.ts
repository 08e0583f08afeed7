import type { BuildRow } from './tables'

export interface BuildStore {
  /** In revision order. */
  listAfter(userId: string, revision: number, limit: number): Promise<BuildRow[]>
  listByIds(userId: string, buildIds: readonly string[]): Promise<BuildRow[]>
  /** 0 for a hunter without builds. */
  getLatestRevision(userId: string): Promise<number>
  count(userId: string): Promise<number>
  putMany(rows: readonly BuildRow[]): Promise<void>
}

export interface BuildsStores {
  builds: BuildStore
}
