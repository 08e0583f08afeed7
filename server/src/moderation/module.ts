import type { moderationRoutes } from '../../../core/contract/moderation'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createModerationModule(
  _context: ServerContext,
): ServerModule<typeof moderationRoutes> {
  return { routes: {} }
}
