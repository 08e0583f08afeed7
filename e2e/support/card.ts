import { randomUUID } from 'node:crypto'

import { DAY_MS } from '../../core/common/time'
import { COSMETIC_ITEMS, getUtcDate } from '../../core/progression'
import { createBuild, createLoadout } from '../../test/builds/loadouts'
import { openTab } from './browser'

export function getDateDaysAgo(dayCount) {
  return getUtcDate(Date.now() - dayCount * DAY_MS)
}

export function createEquipped(...itemIds) {
  const entries = COSMETIC_ITEMS.filter(({ id }) => itemIds.includes(id)).map(({ slot, id }) => [
    slot,
    id,
  ])
  return { theme: null, effect: null, halo: null, banner: null, ...Object.fromEntries(entries) }
}

export async function buyItems(hunter, ...itemIds) {
  for (const itemId of itemIds)
    await hunter.call('buyCosmetic', { itemId, requestId: randomUUID() })
}

export async function saveBuild(hunter, name) {
  const build = createBuild({
    ...createLoadout('Ostrak Oblivion', 'Arkvulcan Mail β', 'Gore Coil β'),
    name,
  })
  await hunter.call('pushBuilds', { cursor: 0, builds: [build], deletions: [] })
  return build
}

/** Presses the row or tile whose text starts with `title`. */
export function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click()
}

export async function openFromCard(page, title) {
  await openTab(page, 'Card')
  await pressRow(page, title)
}
