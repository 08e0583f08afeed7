import { MINUTE_MS } from '../../../core/common/time'
import type { Context } from '../kernel/context'

const RECEIPT_LIFETIME_MS = 10 * MINUTE_MS

/**
 * Makes a write safe to repeat: runs `work` in a transaction the first time that the hunter sends
 * `requestId`, and answers a repeat with the stored result. The result must survive JSON, and
 * should hold ids rather than other hunters' profiles, which would outlive a deleted account.
 */
export function runOnce<Result>(
  context: Context,
  { userId, requestId }: { userId: string; requestId: string },
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return context.transaction(async (tx) => {
    const { requestReceipts } = tx.stores
    const expiresAt = tx.clock.now() + RECEIPT_LIFETIME_MS
    if (!(await requestReceipts.tryInsert({ userId, requestId, resultJson: null, expiresAt }))) {
      const receipt = await requestReceipts.find(userId, requestId)
      return (receipt?.resultJson ? JSON.parse(receipt.resultJson) : undefined) as Result
    }
    const result = await work(tx)
    if (result !== undefined)
      await requestReceipts.setResult(userId, requestId, JSON.stringify(result))
    return result
  })
}
