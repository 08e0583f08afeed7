import { create } from 'zustand'

import { createCraftedTalisman, type Talisman } from '../../../core/builds'
import { listNewTalismans } from '../../../core/builds/talismans/comparison'
import { findArmor, listTalismans } from '../../../core/catalog'
import { readInventory, writeInventory, type Inventory } from '../../storage/inventory'
import { showToast, showToastOnFailure } from '../feedback/toasts'

export type { Inventory }

const MAX_APPRAISED_TALISMAN_COUNT = 10_000

export const useInventoryStore = create<Inventory>(() => ({
  unownedCraftedIds: [],
  appraisedTalismans: [],
  decorationCounts: {},
  excludedArmorIds: [],
  pinnedArmorIds: [],
  isLowRankOnly: false,
  isTranscended: false,
}))

export async function loadInventory(): Promise<void> {
  useInventoryStore.setState((await readInventory()) ?? useInventoryStore.getInitialState())
}

function saveInventory(): void {
  showToastOnFailure(
    writeInventory(useInventoryStore.getState()),
    'Your gear list couldn’t be saved. Free up some space and try again.',
    { label: 'Retry', onPress: saveInventory },
  )
}

export function updateInventory(changes: Partial<Inventory>): void {
  useInventoryStore.setState(changes)
  saveInventory()
}

function setMembership(
  list: readonly string[],
  ids: readonly string[],
  isMember: boolean,
): string[] {
  const changedIds = new Set(ids)
  const otherIds = list.filter((id) => !changedIds.has(id))
  return isMember ? [...otherIds, ...ids] : otherIds
}

/** Lists the ticked crafted talismans, then the appraised ones. */
export function listOwnedTalismans(
  inventory: Pick<Inventory, 'unownedCraftedIds' | 'appraisedTalismans'>,
): Talisman[] {
  const unownedIds = new Set(inventory.unownedCraftedIds)
  const crafted = listTalismans().filter(({ id }) => !unownedIds.has(id))
  return [...crafted.map(createCraftedTalisman), ...inventory.appraisedTalismans]
}

export function setCraftedOwned(talismanIds: readonly string[], isOwned: boolean): void {
  const { unownedCraftedIds } = useInventoryStore.getState()
  updateInventory({ unownedCraftedIds: setMembership(unownedCraftedIds, talismanIds, !isOwned) })
}

/**
 * Puts the `talismans` that the box lacks at its top, removing `replacedTalisman` if given.
 * Returns false, changing nothing, if they do not fit.
 */
export function addTalismans(talismans: readonly Talisman[], replacedTalisman?: Talisman): boolean {
  const retained = useInventoryStore
    .getState()
    .appraisedTalismans.filter((talisman) => talisman !== replacedTalisman)
  const appraisedTalismans = [...listNewTalismans(retained, talismans), ...retained]
  if (appraisedTalismans.length > MAX_APPRAISED_TALISMAN_COUNT) {
    showToast({ tone: 'error', message: 'The box holds 10,000 talismans. Delete some first.' })
    return false
  }
  updateInventory({ appraisedTalismans })
  return true
}

export function deleteTalismans(talismans: readonly Talisman[]): void {
  const deleted = new Set(talismans)
  const { appraisedTalismans } = useInventoryStore.getState()
  updateInventory({
    appraisedTalismans: appraisedTalismans.filter((talisman) => !deleted.has(talisman)),
  })
}

/** A null `count` makes the decorations unlimited. */
export function setDecorationCount(decorationIds: readonly string[], count: number | null): void {
  const decorationCounts = { ...useInventoryStore.getState().decorationCounts }
  for (const id of decorationIds) {
    if (count === null) delete decorationCounts[id]
    else decorationCounts[id] = count
  }
  updateInventory({ decorationCounts })
}

/** Excluding a piece also unpins it. */
export function setArmorExcluded(armorIds: readonly string[], isExcluded: boolean): void {
  const { excludedArmorIds, pinnedArmorIds } = useInventoryStore.getState()
  updateInventory({
    excludedArmorIds: setMembership(excludedArmorIds, armorIds, isExcluded),
    pinnedArmorIds: isExcluded ? setMembership(pinnedArmorIds, armorIds, false) : pinnedArmorIds,
  })
}

/** Pinning a piece replaces the pin on its armor part and lifts its exclusion. */
export function setArmorPinned(armorId: string, isPinned: boolean): void {
  const { excludedArmorIds, pinnedArmorIds } = useInventoryStore.getState()
  if (!isPinned)
    return updateInventory({ pinnedArmorIds: setMembership(pinnedArmorIds, [armorId], false) })
  const part = findArmor(armorId)?.part
  updateInventory({
    pinnedArmorIds: [...pinnedArmorIds.filter((id) => findArmor(id)?.part !== part), armorId],
    excludedArmorIds: setMembership(excludedArmorIds, [armorId], false),
  })
}
