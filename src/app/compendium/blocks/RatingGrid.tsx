import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ElementMark } from '../../../components/art'
import { Card, Text } from '../../../components/atoms'
import type { Rating } from '../../../features/compendium/model'

export const EFFECT_TONES = { good: 'increase', neutral: 'muted', bad: 'decrease' } as const

export function RatingGrid({ rows }: { rows: Rating[][] }): ReactElement {
  return (
    <Card padding="tile" className="gap-3">
      {rows.map((ratings, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {ratings.map(({ label, mark, value, effect }) => (
            <View key={label} accessible className="flex-1 items-center gap-0.5">
              {mark && <ElementMark element={mark} size={22} />}
              <Text variant="caption" tone="muted" numberOfLines={1} isFixedSize>
                {label}
              </Text>
              <Text variant="label" tone={EFFECT_TONES[effect]}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  )
}
