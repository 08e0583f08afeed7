import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Damage } from '../../../../core/builds'
import { ELEMENT_LABELS } from '../../../../core/catalog'
import { ElementMark } from '../../../components/art'
import { Text } from '../../../components/atoms'
import { SharpnessBar } from '../../../components/molecules'
import { getDisplayedElement } from '../../../features/formatting/equipment'

/** Element, sharpness and wasted affinity, with every skill applied. */
export function WeaponFigures({ damage }: { damage: Damage }): ReactElement {
  const { element, sharpness, wastedAffinity } = damage
  return (
    <View className="gap-2.5 py-3">
      <View accessible className="flex-row items-center gap-1.5">
        <Text tone="muted" className="flex-1">
          Element
        </Text>
        {element && <ElementMark element={element.kind} size={18} />}
        <Text variant="label">
          {element
            ? `${ELEMENT_LABELS[element.kind]} ${getDisplayedElement(element.value)}`
            : 'None'}
        </Text>
      </View>
      {sharpness && (
        <View className="flex-row items-center gap-6">
          <Text tone="muted">Sharpness</Text>
          <View className="flex-1">
            <SharpnessBar points={sharpness} />
          </View>
        </View>
      )}
      {wastedAffinity > 0 && (
        <Text variant="caption" tone="accent">
          {wastedAffinity}% affinity is over the cap
        </Text>
      )}
    </View>
  )
}
