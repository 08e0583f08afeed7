export interface BillingProduct {
  id: string
  name: string
}

/** Nothing is sold for money, so the release entry supplies no implementation. */
export interface BillingService {
  listProducts(): Promise<BillingProduct[]>
  purchase(id: string): Promise<{ productId: string; status: 'purchased' | 'canceled' }>
}
