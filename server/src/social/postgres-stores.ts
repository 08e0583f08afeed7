import type { Database } from '../database/tables'
import type { SocialStores } from './stores'

export function createSocialStores(_database: Database): SocialStores {
  return {}
}
