import { startTransition, useEffect, useState } from 'react'

const FIRST_BATCH_SIZE = 3
/** More rows than this fill the screen, so further ones are not mounted until a scroll. */
const MAX_SHORT_LIST_LENGTH = 8

/**
 * FlashList mounts and measures a screenful of new rows in one blocking pass. This lets a short list
 * grow in batches, so its first rows show sooner and input is handled in between.
 */
export function useGradualGrowth<Item>(items: readonly Item[]): readonly Item[] {
  const [previousCount, setPreviousCount] = useState(0)
  const maxCount =
    previousCount > MAX_SHORT_LIST_LENGTH ? Infinity : 2 * previousCount + FIRST_BATCH_SIZE
  const count = Math.min(items.length, maxCount)
  useEffect(() => startTransition(() => setPreviousCount(count)), [count])
  return count < items.length ? items.slice(0, count) : items
}
