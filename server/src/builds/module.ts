import type { buildsRoutes } from '../../../core/contract/builds'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { pullBuilds, pushBuilds } from './sync'

export function createBuildsModule(context: ServerContext): ServerModule<typeof buildsRoutes> {
  return {
    routes: {
      pullBuilds: ({ hunter, input }) => pullBuilds(context, hunter.id, input.cursor),
      pushBuilds: ({ hunter, input }) => pushBuilds(context, hunter.id, input),
    },
  }
}
