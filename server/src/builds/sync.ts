import { isDeepStrictEqual } from 'node:util'

import type { Build } from '../../../core/builds/types'
import type { RouteInput, RouteOutput } from '../../../core/contract'
import { MAX_SYNCED_BUILDS, SYNC_PAGE_SIZE } from '../../../core/contract/builds'
import { ApiError } from '../../../core/contract/errors'
import { lockHunter } from '../accounts/hunters'
import type { Context } from '../kernel/context'
import type { BuildRow, BuildTotalsRow } from './tables'

type Change = Pick<BuildRow, 'id' | 'updatedAt' | 'content'>

function extractBuilds(rows: readonly BuildRow[]): Build[] {
  return rows.flatMap(({ id, updatedAt, content }) =>
    content ? { ...content, id, updatedAt } : [],
  )
}

function shouldReplace(stored: BuildRow, change: Change, cursor: number): boolean {
  if (isDeepStrictEqual(change.content, stored.content)) return change.updatedAt > stored.updatedAt
  // A phone that had already pulled the stored version edited after it, whatever its clock says.
  return stored.revision <= cursor || change.updatedAt >= stored.updatedAt
}

async function getTotals({ stores }: Context, userId: string): Promise<BuildTotalsRow> {
  return (await stores.builds.findTotals(userId)) ?? { userId, latestRevision: 0, rowCount: 0 }
}

export async function pullBuilds(
  context: Context,
  userId: string,
  cursor: number,
): Promise<RouteOutput<'pullBuilds'>> {
  const rows = await context.stores.builds.listAfter(userId, cursor, SYNC_PAGE_SIZE)
  if (rows.length === 0 && cursor > (await getTotals(context, userId)).latestRevision) {
    throw new ApiError('sync_cursor_unknown')
  }
  return {
    builds: extractBuilds(rows),
    deletions: rows.flatMap(({ id, updatedAt, content }) => (content ? [] : { id, updatedAt })),
    cursor: rows.at(-1)?.revision ?? cursor,
    hasMore: rows.length === SYNC_PAGE_SIZE,
  }
}

export function pushBuilds(
  context: Context,
  userId: string,
  { builds, deletions, cursor, allowsPartial }: RouteInput<'pushBuilds'>,
): Promise<RouteOutput<'pushBuilds'>> {
  const changes = new Map<string, Change>()
  for (const { id, updatedAt, ...content } of builds) changes.set(id, { id, updatedAt, content })
  for (const { id, updatedAt } of deletions) changes.set(id, { id, updatedAt, content: null })

  return context.transaction(async (tx) => {
    // The lock makes revisions commit in order, so a pull never passes one that is still to come.
    await lockHunter(tx, userId)
    const { latestRevision, rowCount: storedRowCount } = await getTotals(tx, userId)
    if (cursor > latestRevision) throw new ApiError('sync_cursor_unknown')
    const storedRows = await tx.stores.builds.listByIds(userId, [...changes.keys()])

    const now = tx.clock.now()
    const storedById = new Map(storedRows.map((row) => [row.id, row]))
    const rows: BuildRow[] = []
    const rejectedIds: string[] = []
    let revision = latestRevision
    let rowCount = storedRowCount
    for (const change of changes.values()) {
      const stored = storedById.get(change.id)
      if (stored && !shouldReplace(stored, change, cursor)) continue
      if (!stored && rowCount >= MAX_SYNCED_BUILDS) {
        // A deletion needs no row here, because a stale copy of its build would be rejected too.
        if (change.content) rejectedIds.push(change.id)
        continue
      }
      if (!stored) rowCount++
      // Revisions follow the clock, so they stay above every phone's cursor after a restored backup.
      revision = Math.max(revision + 1, now)
      // A stored time in the future would win every conflict until that time came.
      const updatedAt = Math.max(Math.min(change.updatedAt, now), stored?.updatedAt ?? 0)
      rows.push({ ...change, userId, updatedAt, revision })
    }
    if (rejectedIds.length > 0 && !allowsPartial) throw new ApiError('build_limit_reached')
    if (rows.length > 0) {
      await tx.stores.builds.putMany(rows)
      await tx.stores.builds.putTotals({ userId, latestRevision: revision, rowCount })
      tx.events.sendToHunters([userId], 'builds.update', null)
    }
    return { cursor: cursor === latestRevision ? revision : cursor, rejectedIds }
  })
}
