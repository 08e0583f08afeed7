import type { Context, ServerContext } from '../kernel/context'
import type { ModuleHooks } from '../kernel/module'
import type { ErasureRow } from './tables'

/** Runs every module's `eraseBatch` hook, and ends the erasure when none has rows left. */
async function advanceErasure(
  tx: Context,
  modules: readonly ModuleHooks[],
  erasure: ErasureRow,
): Promise<void> {
  let hasMore = false
  for (const module of modules) {
    const result = await module.eraseBatch?.(tx, erasure)
    if (result?.hasMore) hasMore = true
  }
  if (!hasMore) await tx.stores.accountErasures.delete(erasure.userId)
}

/**
 * Runs every module's `deleteAccount` hook, erases a first batch of the hunter's content and deletes
 * the hunter, all in one transaction. `finishErasures` handles any content beyond that batch.
 */
export function deleteAccount(
  context: ServerContext,
  userId: string,
  options: { eraseMessages: boolean },
): Promise<void> {
  const erasure = { userId, eraseMessages: options.eraseMessages }
  return context.transaction(async (tx) => {
    const [hunter] = await tx.stores.hunters.lock([userId])
    if (!hunter) return
    for (const module of context.modules) await module.deleteAccount?.(tx, hunter, options)
    await tx.stores.accountErasures.insert(erasure)
    await advanceErasure(tx, context.modules, erasure)
    await tx.stores.hunters.delete(userId)
    tx.events.disconnectHunter(userId)
  })
}

/** Commits batch after batch until every erasure has ended or is locked by another process. */
export async function finishErasures(context: ServerContext): Promise<void> {
  // The look-up outside the transaction keeps an idle sweep to one query.
  while (await context.stores.accountErasures.lockNext()) {
    await context.transaction(async (tx) => {
      const erasure = await tx.stores.accountErasures.lockNext()
      if (erasure) await advanceErasure(tx, context.modules, erasure)
    })
  }
}
