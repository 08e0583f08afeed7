import type { ReactElement } from 'react'

import { Badge, Touchable } from '../../../components/atoms'

interface AdditionChipProps {
  label: string
  onPress: () => void
}

export function AdditionChip({ label, onPress }: AdditionChipProps): ReactElement {
  return (
    <Touchable aria-label={`Add ${label}`} onPress={() => onPress()} className="justify-center">
      <Badge label={`+ ${label}`} className="min-h-8" />
    </Touchable>
  )
}
