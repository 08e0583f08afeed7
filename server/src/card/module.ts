import { HOUR_MS } from '../../../core/common/time'
import type { cardRoutes } from '../../../core/contract/card'
import { deleteAccount } from '../accounts/deletion'
import { exportAccountData } from '../accounts/hunters'
import type { ServerContext } from '../kernel/context'
import type { ServerModule } from '../kernel/module'
import { enforceRateLimit } from '../kernel/rate-limit'
import { recordCheckIn } from './check-in'
import { getPaidHuntsToday } from './hunt-rewards'
import { getHunterCard, updateProfile } from './profile'
import { buyCosmetic, equipCosmetic, listPurchasedIds } from './shop'

const EXPORT_RATE_LIMIT = { limit: 10, windowMs: HOUR_MS }

export function createCardModule(context: ServerContext): ServerModule<typeof cardRoutes> {
  return {
    routes: {
      checkIn: ({ hunter, input }) => recordCheckIn(context, hunter.id, input.requestId),
      getHunterCard: ({ input }) => getHunterCard(context, input.hunterId),
      updateProfile: ({ hunter, input }) => updateProfile(context, hunter.id, input),
      listPurchases: ({ hunter }) => listPurchasedIds(context, hunter.id),
      buyCosmetic: ({ hunter, input }) => buyCosmetic(context, hunter.id, input),
      equipCosmetic: ({ hunter, input }) => equipCosmetic(context, hunter.id, input),
      async getPaidHuntCount({ hunter }) {
        const { huntCount } = await getPaidHuntsToday(context, hunter.id)
        return { count: huntCount }
      },
      async exportAccount({ hunter }) {
        await enforceRateLimit(context, `export:${hunter.id}`, [EXPORT_RATE_LIMIT])
        return exportAccountData(context, hunter)
      },
      deleteAccount: ({ hunter, input }) => deleteAccount(context, hunter.id, input),
    },
    exportData: async (hunter) => ({
      purchases: await context.stores.purchases.list(hunter.id),
      paidHunts: (await context.stores.paidHuntCounts.find(hunter.id)) ?? null,
    }),
  }
}
