import type { Context } from '../../server/src/kernel/context'

/** `tx` at the time `now`, without notifications or rate limits, which outlive reseeded accounts. */
export function createUnthrottledContext(tx: Context, now = tx.clock.now()): Context {
  const context: Context = {
    ...tx,
    stores: { ...tx.stores, rateLimits: { ...tx.stores.rateLimits, tryHit: async () => true } },
    clock: { now: () => now },
    notify() {},
    transaction: (work) => work(context),
  }
  return context
}
