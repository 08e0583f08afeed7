import type { Build } from '../../../core/builds/types'
import type { RouteInput, RouteName, RouteOutput } from '../../../core/contract'
import { SYNC_PAGE_SIZE, type BuildChanges } from '../../../core/contract/builds'
import { hasErrorCode } from '../../../core/contract/errors'
import type { BuildRecord, RecordChanges } from '../../storage/builds'
import type { StoredValue } from '../../storage/stored-value'
import type { BuildRecords, BuildsStore } from '../builds/create-builds-store'

/** A smaller measured offset is more likely network latency than a wrong clock. */
const CLOCK_TOLERANCE_MS = 2_000
/** Each write reindexes every record, so pages are held until they are this share of the store. */
const MIN_WRITE_RATIO = 0.1

/** The latest pulled version of each build; null for a deletion. */
type PulledBuilds = Map<string, Build | null>

export interface SyncSession {
  userId: string
  buildsStore: BuildsStore
  cursor: Pick<StoredValue<number>, 'read' | 'write'>
  /** The server's clock minus the phone's. Records hold phone time, and the API server time. */
  clockOffsetMs: number
  /** Builds that the account has no room for. A sync adds to the set, and does not upload them. */
  rejectedIds: Set<string>
  call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteOutput<Name>>
}

function toChanges(records: readonly BuildRecord[], clockOffsetMs: number): BuildChanges {
  const changes: BuildChanges = { builds: [], deletions: [] }
  for (const { id, build, updatedAt: phoneTime } of records) {
    const updatedAt = Math.max(0, phoneTime + clockOffsetMs)
    if (build) changes.builds.push({ ...build, updatedAt })
    else changes.deletions.push({ id, updatedAt })
  }
  return changes
}

/** A record that was edited while its request was in flight stays dirty. */
function acknowledgeRecords(
  records: BuildRecords,
  sentRecords: readonly BuildRecord[],
): RecordChanges {
  const unchanged = sentRecords.filter(
    ({ id, updatedAt }) => records.get(id)?.updatedAt === updatedAt,
  )
  return {
    put: unchanged.filter(({ build }) => build).map((record) => ({ ...record, isDirty: false })),
    remove: unchanged.filter(({ build }) => !build).map(({ id }) => id),
  }
}

/** A record that is dirty during the pull was edited since the push, so it is the newer one. */
function mergeBuilds(
  records: BuildRecords,
  pulledBuilds: PulledBuilds,
  clockOffsetMs: number,
): RecordChanges {
  const put: BuildRecord[] = []
  const remove: string[] = []
  for (const [id, build] of pulledBuilds) {
    if (records.get(id)?.isDirty) continue
    if (build) {
      const updatedAt = Math.max(0, build.updatedAt - clockOffsetMs)
      put.push({ id, updatedAt, build: { ...build, updatedAt }, isDirty: false })
    } else {
      remove.push(id)
    }
  }
  return { put, remove }
}

function isWriteDue({ buildsStore }: SyncSession, pendingCount: number): boolean {
  return pendingCount >= buildsStore.getState().records.size * MIN_WRITE_RATIO
}

async function updateRecords(
  { buildsStore, userId }: SyncSession,
  getChanges: (records: BuildRecords) => RecordChanges,
): Promise<void> {
  const isApplied = await buildsStore.getState().updateRecords(userId, getChanges)
  if (!isApplied) throw new Error('The builds store changed owner during a sync')
}

async function pushChanges(session: SyncSession): Promise<void> {
  const { ownerId, records } = session.buildsStore.getState()
  if (ownerId !== session.userId) return
  const isRejected = ({ id, build }: BuildRecord) => build !== null && session.rejectedIds.has(id)
  const dirtyRecords = [...records.values()].filter(
    (record) => record.isDirty && !isRejected(record),
  )
  let cursor = (await session.cursor.read()) ?? 0
  let acknowledgedCount = 0
  for (let start = 0; start < dirtyRecords.length; start += SYNC_PAGE_SIZE) {
    const end = start + SYNC_PAGE_SIZE
    const changes = toChanges(dirtyRecords.slice(start, end), session.clockOffsetMs)
    const reply = await session.call('pushBuilds', { ...changes, cursor, allowsPartial: true })
    cursor = reply.cursor
    for (const id of reply.rejectedIds) session.rejectedIds.add(id)
    if (end < dirtyRecords.length && !isWriteDue(session, end - acknowledgedCount)) continue

    const sentRecords = dirtyRecords
      .slice(acknowledgedCount, end)
      .filter((record) => !isRejected(record))
    await updateRecords(session, (current) => acknowledgeRecords(current, sentRecords))
    await session.cursor.write(cursor)
    acknowledgedCount = end
  }
}

async function pullChanges(session: SyncSession): Promise<void> {
  const pulledBuilds: PulledBuilds = new Map()
  let cursor = (await session.cursor.read()) ?? 0
  let hasMore = true
  while (hasMore) {
    const page = await session.call('pullBuilds', { cursor })
    for (const build of page.builds) pulledBuilds.set(build.id, build)
    for (const { id } of page.deletions) pulledBuilds.set(id, null)
    cursor = page.cursor
    hasMore = page.hasMore
    if (hasMore && !isWriteDue(session, pulledBuilds.size)) continue

    await updateRecords(session, (records) =>
      mergeBuilds(records, pulledBuilds, session.clockOffsetMs),
    )
    await session.cursor.write(cursor)
    pulledBuilds.clear()
  }
}

/**
 * Sends the phone's changes, then fetches the server's. The server decides every conflict, and the
 * pull replaces each change that lost. The sync may be interrupted at any point and run again.
 */
export async function syncBuilds(measuredSession: SyncSession): Promise<void> {
  const isClockWrong = Math.abs(measuredSession.clockOffsetMs) > CLOCK_TOLERANCE_MS
  const session = isClockWrong ? measuredSession : { ...measuredSession, clockOffsetMs: 0 }
  try {
    await pushChanges(session)
    await pullChanges(session)
  } catch (error) {
    if (!hasErrorCode(error, 'sync_cursor_unknown')) throw error
    // The server has lost changes that it acknowledged, so every build is offered again.
    await updateRecords(session, (records) => ({
      put: [...records.values()].map((record) => ({ ...record, isDirty: true })),
    }))
    await session.cursor.write(0)
    session.rejectedIds.clear()
    await syncBuilds(session)
  }
}
