import type { HuntStores } from '../../../server/src/hunt/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemoryHuntStores(_database: MemoryDatabase): HuntStores {
  return {}
}
