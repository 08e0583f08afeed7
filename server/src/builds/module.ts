import type { buildsRoutes } from '../../../core/contract/builds'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createBuildsModule(_context: ServerContext): ServerModule<typeof buildsRoutes> {
  return { routes: {} }
}
