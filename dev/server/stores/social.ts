import type { SocialStores } from '../../../server/src/social/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemorySocialStores(_database: MemoryDatabase): SocialStores {
  return {}
}
