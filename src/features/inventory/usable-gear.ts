import type { Talisman } from '../../../core/builds'
import { getTalisman, listDecorations } from '../../../core/catalog'
import { listOwnedTalismans, type Inventory } from './inventory-store'

/** Every appraised talisman is high rank. */
function isLowRankTalisman({ craftedId }: Talisman): boolean {
  return craftedId !== null && getTalisman(craftedId).rank === 'low'
}

export function listUsableTalismans(inventory: Inventory): Talisman[] {
  const talismans = listOwnedTalismans(inventory)
  return inventory.isLowRankOnly ? talismans.filter(isLowRankTalisman) : talismans
}

/** The copies that a set may use, by decoration id. An unlisted decoration is unlimited. */
export function getDecorationLimits({
  decorationCounts,
  isLowRankOnly,
}: Inventory): Record<string, number> {
  const limits = { ...decorationCounts }
  for (const { id, rank } of listDecorations()) {
    if (isLowRankOnly && rank === 'high') limits[id] = 0
  }
  return limits
}
