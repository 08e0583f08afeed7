import {
  listDropsOfMaterial,
  REWARD_SOURCE_LABELS,
  type Drop,
  type RewardTable,
} from '../../../../core/catalog'

export function formatRewardSource({ source, part }: RewardTable): string {
  return part && source === 'broken-part' ? `${part} break` : REWARD_SOURCE_LABELS[source]
}

/** Best chance first. */
export function rankDrops(materialId: string): Drop[] {
  return [...listDropsOfMaterial(materialId)].sort(
    (a, b) => b.chance - a.chance || b.amount - a.amount,
  )
}
