import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'

import { Icon, Text, Touchable } from '../../../components/atoms'
import { fillDraftForDamage } from '../../../features/builds/fill-draft'
import { formatCount } from '../../../features/formatting/numbers'

export function FillForDamageRow({ freeSocketCount }: { freeSocketCount: number }): ReactElement {
  return (
    <Touchable onPress={() => fillDraftForDamage()} className="flex-row items-center gap-4 py-2">
      <Icon source={Zap} tone="brand" />
      <Text variant="label" tone="brand" className="flex-1">
        Fill for damage
      </Text>
      <Text variant="caption" tone="muted">
        {formatCount(freeSocketCount, 'free slot')}
      </Text>
    </Touchable>
  )
}
