import type { CosmeticItem, CosmeticSlot, Milestone, Reward } from '../../../core/progression'
import { describeError } from '../connection/describe-error'
import { formatCount, formatInteger } from '../formatting/numbers'

export const SLOT_LABELS: Record<
  CosmeticSlot,
  { singular: string; plural: string; empty: string }
> = {
  theme: { singular: 'Theme', plural: 'Themes', empty: 'Base Camp' },
  effect: { singular: 'Effect', plural: 'Effects', empty: 'No effect' },
  halo: { singular: 'Halo', plural: 'Halos', empty: 'No halo' },
  banner: { singular: 'Chat banner', plural: 'Banners', empty: 'No banner' },
}

export function formatReward({ xp, currency }: Reward): string {
  return `+${xp} XP · +${currency} marks`
}

export function formatMilestone({ kind, count }: Milestone): string {
  return kind === 'level' ? `Reach level ${count}` : `Complete ${formatCount(count, 'party hunt')}`
}

export function describeOwnership({ milestone }: CosmeticItem): string {
  if (!milestone) return 'Owned'
  const { kind, count } = milestone
  return `Earned at ${kind === 'level' ? `level ${count}` : formatCount(count, 'hunt')}`
}

export function formatMarks(amount: number): string {
  return `${formatInteger(amount)} marks`
}

export function describePurchaseError(error: unknown, shortfall: number): string {
  const shortfallMessage = `Not enough marks: you need ${formatInteger(shortfall)} more. Earn them with check-ins and party hunts.`
  return describeError(error, shortfall > 0 ? { insufficient_currency: shortfallMessage } : {})
}
