import type { accountsRoutes } from '../../../core/contract/accounts'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { finishErasures } from './deletion'
import { createAccount, sendCode, verifyCode } from './sign-in'

export function createAccountsModule(context: ServerContext): ServerModule<typeof accountsRoutes> {
  const { sessions, signInAttempts, requestReceipts, rateLimits } = context.stores
  return {
    routes: {
      signUp: (request) => sendCode(context, request),
      signIn: (request) => sendCode(context, request),
      verifyCode: ({ input }) => verifyCode(context, input),
      createAccount: ({ input }) => createAccount(context, input),
      async signOut({ hunter, sessionId }) {
        await sessions.delete(sessionId)
        context.events.disconnectHunter(hunter.id, sessionId)
      },
      getAccount: ({ hunter }) => hunter,
    },
    sweep: () => finishErasures(context),
    async purge() {
      for (const store of [sessions, signInAttempts, requestReceipts, rateLimits]) {
        await store.deleteExpired(context.clock.now())
      }
    },
    deleteAccount: (tx, hunter) => tx.stores.signInAttempts.deleteByEmail(hunter.email),
    exportData: async (hunter) => ({ account: hunter }),
  }
}
