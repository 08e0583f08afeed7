import type { chatClientEvents, chatRoutes } from '../../../core/contract/chat'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createChatModule(
  _context: ServerContext,
): ServerModule<typeof chatRoutes, typeof chatClientEvents> {
  return { routes: {}, clientEvents: {} }
}
