import type { ChatStores } from '../../../server/src/chat/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemoryChatStores(_database: MemoryDatabase): ChatStores {
  return {}
}
