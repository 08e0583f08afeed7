import { EMPTY_LOADOUT, equipCatalogItem, type Loadout } from '../../../core/builds'
import { useDraftStore } from '../builds/draft-store'

/** Equips `itemIds` as one undo step. Returns false, and changes nothing, if a decoration fits no free socket. */
export function equipOnDraft(itemIds: readonly string[]): boolean {
  const { draft, applyLoadout } = useDraftStore.getState()
  const loadout = itemIds.reduce<Loadout | null>(
    (current, id) => current && equipCatalogItem(current, id),
    draft?.loadout ?? EMPTY_LOADOUT,
  )
  if (loadout) applyLoadout(loadout)
  return loadout !== null
}
