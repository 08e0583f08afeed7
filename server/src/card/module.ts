import type { cardRoutes } from '../../../core/contract/card'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createCardModule(_context: ServerContext): ServerModule<typeof cardRoutes> {
  return { routes: {} }
}
