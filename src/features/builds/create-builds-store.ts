import pLimit from 'p-limit'
import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { buildSchema, extractLoadout, type Build, type NamedLoadout } from '../../../core/builds'
import {
  archiveBuildRecords,
  readBuildRecords,
  writeBuildRecords,
  type BuildRecord,
  type RecordChanges,
} from '../../storage/builds'
import type { KeyValueStore } from '../../storage/key-value-store'

export type BuildRecords = ReadonlyMap<string, BuildRecord>

export interface BuildsState {
  status: 'loading' | 'ready' | 'error'
  /** Null for the guest. */
  ownerId: string | null
  records: BuildRecords
  /** The records that are not deleted, most recently edited first. */
  builds: Build[]
  unreadableIds: string[]
  /** Switches to the builds of `ownerId`. An account also takes over the guest's builds. */
  loadBuilds: (ownerId: string | null) => Promise<void>
  /** This and the other writes reject, and change nothing, if storage fails. */
  addBuild: (source: NamedLoadout) => Promise<Build>
  /** Replaces the build `id`, or adds a new build if there is none with that id. */
  saveBuild: (id: string, source: NamedLoadout) => Promise<Build>
  deleteBuild: (id: string) => Promise<void>
  /** An atomic read-modify-write. Resolves to false, unapplied, if `ownerId` is not current. */
  updateRecords: (
    ownerId: string | null,
    getChanges: (records: BuildRecords) => RecordChanges,
  ) => Promise<boolean>
}

interface BuildsStoreDependencies {
  getStorage: () => KeyValueStore
  now: () => number
  createId: () => string
}

export type BuildsStore = UseBoundStore<StoreApi<BuildsState>>

function indexRecords(records: BuildRecords): Pick<BuildsState, 'records' | 'builds'> {
  const builds: Build[] = []
  records.forEach(({ build }) => build && builds.push(build))
  return { records, builds: builds.sort((a, b) => b.updatedAt - a.updatedAt) }
}

export function createBuildsStore({
  getStorage,
  now,
  createId,
}: BuildsStoreDependencies): BuildsStore {
  // Loads and writes run one at a time, so the state always matches storage.
  const enqueue = pLimit(1)

  async function adoptGuestBuilds(ownerId: string): Promise<void> {
    const { records } = await readBuildRecords(getStorage(), null)
    // Copying before removing means that an interruption loses nothing.
    await writeBuildRecords(getStorage(), ownerId, { put: records })
    await writeBuildRecords(getStorage(), null, { remove: records.map(({ id }) => id) })
  }

  return create<BuildsState>((set, get) => {
    async function applyChanges({ put = [], remove = [] }: RecordChanges): Promise<void> {
      const changedIds = new Set([...put.map(({ id }) => id), ...remove])
      if (changedIds.size === 0) return
      const { ownerId, unreadableIds } = get()
      await archiveBuildRecords(
        getStorage(),
        ownerId,
        unreadableIds.filter((id) => changedIds.has(id)),
      )
      await writeBuildRecords(getStorage(), ownerId, { put, remove })
      const records = new Map(get().records)
      put.forEach((record) => records.set(record.id, record))
      remove.forEach((id) => records.delete(id))
      set({
        ...indexRecords(records),
        unreadableIds: unreadableIds.filter((id) => !changedIds.has(id)),
      })
    }

    /** An edit is always newer than the version it replaces, even if the clock went back. */
    function getEditTime(id: string): number {
      return Math.max(now(), (get().records.get(id)?.updatedAt ?? 0) + 1)
    }

    async function putBuild(id: string, source: NamedLoadout): Promise<Build> {
      const updatedAt = getEditTime(id)
      const build = buildSchema.validateSync({
        ...extractLoadout(source),
        id,
        name: source.name,
        updatedAt,
      })
      await applyChanges({ put: [{ id, updatedAt, build, isDirty: true }] })
      return build
    }

    return {
      status: 'loading',
      ownerId: null,
      ...indexRecords(new Map()),
      unreadableIds: [],

      loadBuilds: (ownerId) =>
        enqueue(async () => {
          set({ status: 'loading', ownerId, ...indexRecords(new Map()), unreadableIds: [] })
          try {
            if (ownerId !== null) await adoptGuestBuilds(ownerId)
            const { records, unreadableIds } = await readBuildRecords(getStorage(), ownerId)
            const recordsById = new Map(records.map((record) => [record.id, record]))
            set({ status: 'ready', ...indexRecords(recordsById), unreadableIds })
          } catch {
            set({ status: 'error' })
          }
        }),

      addBuild: (source) => enqueue(() => putBuild(createId(), source)),

      saveBuild: (id, source) =>
        enqueue(() => putBuild(get().records.get(id)?.build ? id : createId(), source)),

      deleteBuild: (id) =>
        enqueue(() => {
          // A guest's build has never been synced, so it needs no tombstone.
          if (get().ownerId === null) return applyChanges({ remove: [id] })
          return applyChanges({
            put: [{ id, updatedAt: getEditTime(id), build: null, isDirty: true }],
          })
        }),

      updateRecords: (ownerId, getChanges) =>
        enqueue(async () => {
          if (get().ownerId !== ownerId || get().status !== 'ready') return false
          await applyChanges(getChanges(get().records))
          return true
        }),
    }
  })
}
