import type { Database } from '../database/tables'
import type { ModerationStores } from './stores'

export function createModerationStores(_database: Database): ModerationStores {
  return {}
}
