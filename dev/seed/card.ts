import { randomUUID } from 'node:crypto'

import { EMPTY_LOADOUT, equipCatalogItem, type Loadout } from '../../core/builds'
import { sumBy } from '../../core/common/collections'
import {
  COSMETIC_ITEMS,
  getLevel,
  type CosmeticId,
  type CosmeticSlot,
} from '../../core/progression'
import { updateHunter } from '../../server/src/accounts/hunters'
import type { SeedContext, SeededHunter } from './seed-context'

/** Binder Mace and the Arkveld β set. */
const FAVORITE_GEAR_IDS = ['weapon-388', 'set-156']

interface CardSeed {
  xp: number
  huntsCompleted: number
  /** The balance after buying `itemIds`. */
  currency: number
  itemIds: CosmeticId<CosmeticSlot>[]
}

async function seedCosmetics(
  { context }: SeedContext,
  hunter: SeededHunter,
  { itemIds, currency, ...progress }: CardSeed,
): Promise<void> {
  const items = COSMETIC_ITEMS.filter((item) => itemIds.some((itemId) => itemId === item.id))
  const totalPrice = sumBy(items, (item) => item.price ?? 0)
  await updateHunter(context, hunter.id, {
    ...progress,
    level: getLevel(progress.xp),
    currency: currency + totalPrice,
  })
  for (const { id: itemId, slot, price } of items) {
    if (price) await hunter.call('buyCosmetic', { itemId, requestId: randomUUID() })
    await hunter.call('equipCosmetic', { slot, itemId })
  }
}

async function seedFavoriteBuild({ context }: SeedContext, hunter: SeededHunter): Promise<void> {
  const loadout = FAVORITE_GEAR_IDS.reduce<Loadout>(
    (current, itemId) => equipCatalogItem(current, itemId) ?? current,
    EMPTY_LOADOUT,
  )
  // The id is the same at each start, so a phone that kept the build does not gain a copy.
  const build = { ...loadout, id: hunter.id, name: 'Comfy hammer', updatedAt: context.clock.now() }
  await hunter.call('pushBuilds', { cursor: 0, builds: [build], deletions: [] })
  await hunter.call('updateProfile', { favoriteBuildId: build.id })
}

export async function seedCard(seed: SeedContext): Promise<void> {
  const { kestrel, osprey, heron, warden } = seed.logins
  await seedCosmetics(seed, kestrel, {
    xp: 3150,
    huntsCompleted: 8,
    currency: 340,
    itemIds: ['drifting-embers', 'guild-laurel', 'well-done'],
  })
  await seedCosmetics(seed, osprey, {
    xp: 8820,
    huntsCompleted: 63,
    currency: 1200,
    itemIds: ['blossom-festival', 'falling-petals', 'gold-crown', 'moonlit-flight'],
  })
  await seedFavoriteBuild(seed, osprey)
  // One check-in short of level 3, which unlocks an effect.
  await seedCosmetics(seed, heron, {
    xp: 350,
    huntsCompleted: 0,
    currency: 30,
    itemIds: ['palico-ears', 'paw-prints'],
  })
  await seedCosmetics(seed, warden, {
    xp: 21_400,
    huntsCompleted: 140,
    currency: 2600,
    itemIds: ['rimechain-peak', 'snowfall', 'storm-charge', 'elders-gaze'],
  })
}
