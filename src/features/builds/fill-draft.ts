import { fillForDamage, resolveLoadout } from '../../../core/builds'
import { showToast } from '../feedback/toasts'
import { formatCount } from '../formatting/numbers'
import { useInventoryStore } from '../inventory/inventory-store'
import { getDecorationLimits } from '../inventory/usable-gear'
import { useDamageSwitchesStore } from './damage-switches-store'
import { useDraftStore } from './draft-store'

export function fillDraftForDamage(): void {
  const { draft, applyLoadout } = useDraftStore.getState()
  if (!draft || !resolveLoadout(draft.loadout).weapon) {
    showToast({ tone: 'info', message: 'Choose a weapon first: damage depends on it.' })
    return
  }
  const inventory = useInventoryStore.getState()
  const decorationLimits = getDecorationLimits(inventory)
  const filled = fillForDamage(draft.loadout, {
    switches: useDamageSwitchesStore.getState().switches,
    getOwnedCount: ({ id }) => decorationLimits[id] ?? Infinity,
  })
  applyLoadout(filled)
  const addedCount = filled.decorations.length - draft.loadout.decorations.length
  showToast(
    addedCount > 0
      ? { tone: 'success', message: `Added ${formatCount(addedCount, 'decoration')}` }
      : {
          tone: 'info',
          message: `No ${inventory.isLowRankOnly ? 'low-rank ' : ''}decoration you own adds damage in the free slots.`,
        },
  )
}
