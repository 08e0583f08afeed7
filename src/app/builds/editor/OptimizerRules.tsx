import Ban from 'lucide-react-native/icons/ban'
import Pin from 'lucide-react-native/icons/pin'
import type { ReactElement } from 'react'

import type { Armor } from '../../../../core/catalog'
import { Icon } from '../../../components/atoms'
import { RowGroup, ToggleRow } from '../../../components/molecules'
import {
  setArmorExcluded,
  setArmorPinned,
  useInventoryStore,
} from '../../../features/inventory/inventory-store'

function useOptimizerRules(itemId: string | null): { isPinned: boolean; isExcluded: boolean } {
  const isPinned = useInventoryStore(({ pinnedArmorIds }) =>
    pinnedArmorIds.some((id) => id === itemId),
  )
  const isExcluded = useInventoryStore(({ excludedArmorIds }) =>
    excludedArmorIds.some((id) => id === itemId),
  )
  return { isPinned, isExcluded }
}

export function OptimizerRuleMark({ itemId }: { itemId: string | null }): ReactElement | null {
  const { isPinned, isExcluded } = useOptimizerRules(itemId)
  if (isPinned) return <Icon source={Pin} size={13} tone="brand" />
  return isExcluded ? <Icon source={Ban} size={13} tone="danger" /> : null
}

export function OptimizerRuleSwitches({ armor }: { armor: Armor }): ReactElement {
  const { isPinned, isExcluded } = useOptimizerRules(armor.id)
  return (
    <RowGroup>
      <ToggleRow
        icon={Pin}
        title="Pin"
        subtitle="In every optimizer result"
        isChecked={isPinned}
        onChange={(isChecked) => setArmorPinned(armor.id, isChecked)}
      />
      <ToggleRow
        icon={Ban}
        title="Exclude"
        subtitle="In no optimizer result"
        isChecked={isExcluded}
        onChange={(isChecked) => setArmorExcluded([armor.id], isChecked)}
      />
    </RowGroup>
  )
}
