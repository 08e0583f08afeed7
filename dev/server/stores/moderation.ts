import type { ModerationStores } from '../../../server/src/moderation/stores'
import type { MemoryDatabase } from '../memory-database'

export function createMemoryModerationStores(_database: MemoryDatabase): ModerationStores {
  return {}
}
