import { createAccountsModule } from './accounts/module'
import { createBuildsModule } from './builds/module'
import { createCardModule } from './card/module'
import { createChatModule } from './chat/module'
import { createHuntModule } from './hunt/module'
import type { ServerContext } from './kernel/context'
import type { AnyModule } from './kernel/module'
import { createModerationModule } from './moderation/module'
import { createRealtimeModule } from './realtime/module'
import { createSocialModule } from './social/module'

/** `deleteAccount` hooks run in this order, which locks a party before its invites, as joins do. */
export function createModules(context: ServerContext): AnyModule[] {
  return [
    createRealtimeModule(context),
    createAccountsModule(context),
    createBuildsModule(context),
    createHuntModule(context),
    createSocialModule(context),
    createChatModule(context),
    createModerationModule(context),
    createCardModule(context),
  ]
}
