import type { Database } from '../database/tables'
import type { ChatStores } from './stores'

export function createChatStores(_database: Database): ChatStores {
  return {}
}
