import type { buildsRoutes } from '../../../core/contract/builds'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { pullBuilds, pushBuilds } from './sync'

export const ERASED_BUILDS_PER_BATCH = 500

export function createBuildsModule(context: ServerContext): ServerModule<typeof buildsRoutes> {
  return {
    routes: {
      pullBuilds: ({ hunter, input }) => pullBuilds(context, hunter.id, input.cursor),
      pushBuilds: ({ hunter, input }) => pushBuilds(context, hunter.id, input),
    },
    async eraseBatch(tx, { userId }) {
      const deletedCount = await tx.stores.builds.deleteByOwner(userId, ERASED_BUILDS_PER_BATCH)
      return { hasMore: deletedCount === ERASED_BUILDS_PER_BATCH }
    },
  }
}
