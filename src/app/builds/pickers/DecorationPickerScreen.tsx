import { useMemo, useState, type ReactElement } from 'react'

import { isSameSocket, listSockets } from '../../../../core/builds'
import { getDraftLoadout } from '../../../features/builds/draft-store'
import { listDecorationOptions } from '../../../features/builds/picker-options'
import { useInventoryStore } from '../../../features/inventory/inventory-store'
import type { ScreenProps } from '../../../navigation/routes'
import { PickerPage } from './PickerPage'

export function DecorationPickerScreen({ route }: ScreenProps<'DecorationPicker'>): ReactElement {
  const [loadout] = useState(getDraftLoadout)
  const decorationCounts = useInventoryStore((state) => state.decorationCounts)
  const socket = useMemo(
    () => listSockets(loadout).find((candidate) => isSameSocket(candidate, route.params)),
    [loadout, route.params],
  )
  const options = useMemo(
    () => (socket ? listDecorationOptions(loadout, socket, decorationCounts) : []),
    [loadout, socket, decorationCounts],
  )

  return (
    <PickerPage
      title="Decoration"
      subtitle={socket && `For a size ${socket.size} ${socket.type} slot`}
      itemKind="decoration"
      loadout={loadout}
      options={options}
    />
  )
}
