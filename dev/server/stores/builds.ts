import type { BuildsStores } from '../../../server/src/builds/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemoryBuildsStores(_database: MemoryDatabase): BuildsStores {
  return {}
}
