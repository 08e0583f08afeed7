import type { NamedLoadout } from '../../../core/builds/types'

export interface BuildRow {
  userId: string
  id: string
  /** Orders the hunter's changes. A phone pulls those past its cursor. */
  revision: number
  updatedAt: number
  /** Null for a deleted build, which is kept so that a stale copy cannot bring it back. */
  content: NamedLoadout | null
}

/** Kept up to date by each push, which would otherwise count all of the hunter's builds. */
export interface BuildTotalsRow {
  userId: string
  latestRevision: number
  rowCount: number
}

export interface BuildsTables {
  builds: BuildRow
  buildTotals: BuildTotalsRow
}
