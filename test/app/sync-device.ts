import { randomUUID } from 'node:crypto'

import { createBuildsStore, type BuildsStore } from '../../src/features/builds/create-builds-store'
import { syncBuilds, type SyncSession } from '../../src/features/sync/sync-builds'
import type { KeyValueStore } from '../../src/storage/key-value-store'
import { createMemoryKeyValueStore } from './memory-key-value-store'

interface SyncDevice {
  store: BuildsStore
  /** How far the device's clock is ahead of the server's. */
  clockErrorMs: number
  rejectedIds: Set<string>
  sync(call: SyncSession['call']): Promise<void>
}

/** The app's real builds store and sync, on storage and a clock of their own. */
export async function createSyncDevice(
  userId: string,
  serverClock: { now(): number },
): Promise<SyncDevice> {
  const storage: KeyValueStore = createMemoryKeyValueStore()
  let cursor = 0
  const device: SyncDevice = {
    store: createBuildsStore({
      getStorage: () => storage,
      now: () => serverClock.now() + device.clockErrorMs,
      createId: randomUUID,
    }),
    clockErrorMs: 0,
    rejectedIds: new Set(),
    sync: (call) =>
      syncBuilds({
        userId,
        call,
        buildsStore: device.store,
        clockOffsetMs: -device.clockErrorMs,
        rejectedIds: device.rejectedIds,
        cursor: {
          read: async () => cursor,
          async write(value) {
            cursor = value
          },
        },
      }),
  }
  await device.store.getState().loadBuilds(userId)
  return device
}
