import type { socialRoutes } from '../../../core/contract/social'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createSocialModule(_context: ServerContext): ServerModule<typeof socialRoutes> {
  return { routes: {} }
}
