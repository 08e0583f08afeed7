import type { ReactElement } from 'react'

import { COSMETIC_SLOTS, type CosmeticSlot } from '../../../../core/progression'
import { PillTabs } from '../../../components/molecules'
import { SLOT_LABELS } from '../../../features/card/format'

export function SlotTabs(props: {
  value: CosmeticSlot
  onChange: (slot: CosmeticSlot) => void
}): ReactElement {
  const tabs = COSMETIC_SLOTS.map((value) => ({ value, label: SLOT_LABELS[value].plural }))
  return <PillTabs tabs={tabs} {...props} />
}
