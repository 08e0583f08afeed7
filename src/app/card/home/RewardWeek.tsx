import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MarksGlyph } from '../../../components/art'
import { Icon, Text } from '../../../components/atoms'
import type { RewardDay } from '../../../features/card/check-in-view'

const DAY_STYLES = {
  collected: { pillClass: 'border-brand-wash bg-brand-wash', tone: 'brand' },
  due: { pillClass: 'border-highlight-text bg-highlight-wash', tone: 'highlight' },
  upcoming: { pillClass: 'border-border bg-surface', tone: 'muted' },
} as const

export function RewardWeek({ week }: { week: readonly RewardDay[] }): ReactElement {
  return (
    <View className="flex-row gap-1">
      {week.map(({ day, currency, status }) => {
        const { pillClass, tone } = DAY_STYLES[status]
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`Day ${day}: ${currency} marks, ${status}`}
            className={`h-6 flex-1 flex-row items-center justify-center gap-0.5 rounded-full border ${pillClass}`}
          >
            {status === 'collected' ? (
              <Icon source={Check} size={12} strokeWidth={3} tone={tone} />
            ) : (
              <MarksGlyph size={13} />
            )}
            <Text variant="micro" weight="bold" tone={tone} isFixedSize>
              {currency}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
