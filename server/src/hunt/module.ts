import type { huntClientEvents, huntRoutes } from '../../../core/contract/hunt'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createHuntModule(
  _context: ServerContext,
): ServerModule<typeof huntRoutes, typeof huntClientEvents> {
  return { routes: {}, clientEvents: {} }
}
