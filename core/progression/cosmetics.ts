import {
  BANNERS,
  EFFECTS,
  HALOS,
  THEMES,
  type CosmeticDefinition,
  type Milestone,
  type MilestoneKind,
} from './cosmetic-definitions'

export const COSMETIC_SLOTS = ['theme', 'effect', 'halo', 'banner'] as const
export type CosmeticSlot = (typeof COSMETIC_SLOTS)[number]

const DEFINITIONS = { theme: THEMES, effect: EFFECTS, halo: HALOS, banner: BANNERS }

export type CosmeticId<Slot extends CosmeticSlot> = {
  [Key in CosmeticSlot]: keyof (typeof DEFINITIONS)[Key]
}[Slot]
export type CosmeticItem = CosmeticDefinition & { id: string; slot: CosmeticSlot }
type MilestoneItem = CosmeticItem & { milestone: Milestone }

export interface HunterProgress {
  level: number
  huntsCompleted: number
}

export const COSMETIC_ITEMS: readonly CosmeticItem[] = COSMETIC_SLOTS.flatMap((slot) =>
  Object.entries<CosmeticDefinition>(DEFINITIONS[slot]).map(([id, definition]) => ({
    ...definition,
    id,
    slot,
  })),
)

export function findCosmetic(itemId: string): CosmeticItem | undefined {
  return COSMETIC_ITEMS.find((item) => item.id === itemId)
}

/** False for an empty slot, and for an item that only a later release knows. */
export function isCosmeticId<Slot extends CosmeticSlot>(
  slot: Slot,
  itemId: string | null | undefined,
): itemId is CosmeticId<Slot> {
  return typeof itemId === 'string' && Object.hasOwn(DEFINITIONS[slot], itemId)
}

export function getMilestoneProgress(kind: MilestoneKind, hunter: HunterProgress): number {
  return kind === 'level' ? hunter.level : hunter.huntsCompleted
}

export function isCosmeticOwned(
  { id, milestone }: CosmeticItem,
  hunter: HunterProgress,
  purchasedIds: readonly string[],
): boolean {
  return milestone
    ? getMilestoneProgress(milestone.kind, hunter) >= milestone.count
    : purchasedIds.includes(id)
}

/** In the order in which they are earned. */
export function listMilestoneItems(kind: MilestoneKind): MilestoneItem[] {
  return COSMETIC_ITEMS.filter((item): item is MilestoneItem => item.milestone?.kind === kind).sort(
    (a, b) => a.milestone.count - b.milestone.count,
  )
}

/** The items earned by going from `previousCount` to `count` levels or hunts. */
export function listUnlockedItems(
  kind: MilestoneKind,
  previousCount: number,
  count: number,
): MilestoneItem[] {
  return listMilestoneItems(kind).filter(
    ({ milestone }) => milestone.count > previousCount && milestone.count <= count,
  )
}

export function findNextMilestoneItem(
  kind: MilestoneKind,
  count: number,
): MilestoneItem | undefined {
  return listUnlockedItems(kind, count, Infinity)[0]
}
