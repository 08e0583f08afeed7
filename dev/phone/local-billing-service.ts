import type { BillingService } from '../../src/native/billing-service'

/** Every purchase succeeds. There are no products, since nothing is sold for money. */
export const localBillingService: BillingService = {
  listProducts: async () => [],
  purchase: async (productId) => ({ productId, status: 'purchased' }),
}
