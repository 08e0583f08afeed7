const MAX_BATCH_SIZE = 500

/**
 * Runs `processBatch` on one batch at a time. An item starts at once when nothing is running, and
 * otherwise joins the next batch, so the cost per item falls as the load rises.
 */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve()
  let nextBatch: { items: Item[]; result: Promise<Result> } | null = null

  return (item) => {
    if (!nextBatch || nextBatch.items.length === MAX_BATCH_SIZE) {
      const items: Item[] = []
      const result = lastRun.then(() => {
        if (nextBatch?.items === items) nextBatch = null
        return processBatch(items)
      })
      lastRun = result.catch(() => {})
      nextBatch = { items, result }
    }
    nextBatch.items.push(item)
    return nextBatch.result
  }
}
