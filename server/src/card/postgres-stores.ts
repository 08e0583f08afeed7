import type { Database } from '../database/tables'
import type { CardStores } from './stores'

export function createCardStores(_database: Database): CardStores {
  return {}
}
