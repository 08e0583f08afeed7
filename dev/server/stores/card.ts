import type { CardStores } from '../../../server/src/card/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemoryCardStores(_database: MemoryDatabase): CardStores {
  return {}
}
