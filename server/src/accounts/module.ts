import type { accountsRoutes } from '../../../core/contract/accounts'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'

export function createAccountsModule(context: ServerContext): ServerModule<typeof accountsRoutes> {
  const { stores, clock } = context
  return {
    routes: {
      getAccount: ({ hunter }) => hunter,
    },
    async purge() {
      for (const store of [stores.sessions, stores.requestReceipts, stores.rateLimits]) {
        await store.deleteExpired(clock.now())
      }
    },
    exportData: async (hunter) => ({ account: hunter }),
  }
}
