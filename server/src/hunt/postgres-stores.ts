import type { Database } from '../database/tables'
import type { HuntStores } from './stores'

export function createHuntStores(_database: Database): HuntStores {
  return {}
}
