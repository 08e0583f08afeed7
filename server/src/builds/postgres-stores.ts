import type { Database } from '../database/tables'
import type { BuildsStores } from './stores'

export function createBuildsStores(_database: Database): BuildsStores {
  return {}
}
