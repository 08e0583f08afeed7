import { isBuild } from '../../core/builds/guards'
import type { Build } from '../../core/builds/types'
import type { KeyValueStore } from './key-value-store'

const RECORD_VERSION = 1

export interface BuildRecord {
  id: string
  updatedAt: number
  /** Null marks a deleted build, until sync has sent the deletion. */
  build: Build | null
  /** Whether the server has yet to acknowledge this change. */
  isDirty: boolean
}

export interface RecordChanges {
  put?: readonly BuildRecord[]
  remove?: readonly string[]
}

interface StoredBuilds {
  records: BuildRecord[]
  unreadableIds: string[]
}

/** A null `ownerId` is the guest. */
function getKeyPrefix(ownerId: string | null): string {
  return `build/${ownerId ?? 'guest'}/`
}

function isBuildRecord(value: unknown, id: string): value is BuildRecord {
  const record: Partial<Record<keyof BuildRecord, unknown>> = value ?? {}
  return (
    record.id === id &&
    typeof record.updatedAt === 'number' &&
    typeof record.isDirty === 'boolean' &&
    (record.build === null || (isBuild(record.build) && record.build.id === id))
  )
}

export function serializeBuildRecord(record: BuildRecord): string {
  return JSON.stringify({ version: RECORD_VERSION, value: record })
}

/** Null if `text` is corrupt or has a version that this release cannot read. */
export function parseBuildRecord(id: string, text: string): BuildRecord | null {
  try {
    const { version, value } = JSON.parse(text) as { version?: unknown; value?: unknown }
    return version === RECORD_VERSION && isBuildRecord(value, id) ? value : null
  } catch {
    return null
  }
}

export async function readBuildRecords(
  storage: KeyValueStore,
  ownerId: string | null,
): Promise<StoredBuilds> {
  const prefix = getKeyPrefix(ownerId)
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
  const stored: StoredBuilds = { records: [], unreadableIds: [] }
  for (const [key, text] of await storage.multiGet(keys)) {
    const id = key.slice(prefix.length)
    const record = parseBuildRecord(id, text ?? '')
    if (record) stored.records.push(record)
    else stored.unreadableIds.push(id)
  }
  return stored
}

/** Copies unreadable records to keys that nothing else writes, for a later release to recover. */
export async function archiveBuildRecords(
  storage: KeyValueStore,
  ownerId: string | null,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) {
    const key = getKeyPrefix(ownerId) + id
    await storage.setItem(`unreadable:${key}`, (await storage.getItem(key)) ?? '')
  }
}

export async function writeBuildRecords(
  storage: KeyValueStore,
  ownerId: string | null,
  { put = [], remove = [] }: RecordChanges,
): Promise<void> {
  const prefix = getKeyPrefix(ownerId)
  // AsyncStorage rejects an empty batch.
  if (put.length > 0)
    await storage.multiSet(put.map((record) => [prefix + record.id, serializeBuildRecord(record)]))
  if (remove.length > 0) await storage.multiRemove(remove.map((id) => prefix + id))
}
