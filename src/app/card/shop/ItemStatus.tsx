import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  getMilestoneProgress,
  type HunterProgress,
  type Milestone,
} from '../../../../core/progression'
import { MarksGlyph } from '../../../components/art'
import { Icon, ProgressBar, Text } from '../../../components/atoms'
import { formatMarks, formatMilestone } from '../../../features/card/format'

export function OwnedStatus({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon source={Check} size={16} tone="brand" />
      <Text variant="caption" weight="semibold" tone="brand">
        {label}
      </Text>
    </View>
  )
}

export function PriceStatus({ price, balance }: { price: number; balance: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <MarksGlyph size={16} />
      <Text variant="caption" weight="semibold" tone={price <= balance ? 'highlight' : 'muted'}>
        {formatMarks(price)}
      </Text>
    </View>
  )
}

export function MilestoneStatus({
  milestone,
  hunter,
}: {
  milestone: Milestone
  hunter: HunterProgress
}): ReactElement {
  const { kind, count } = milestone
  const progress = getMilestoneProgress(kind, hunter)
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1">
        <Icon source={Lock} size={13} tone="muted" />
        <Text variant="caption" weight="semibold" tone="muted">
          {kind === 'level' ? 'Level' : 'Hunts'} {progress} / {count}
        </Text>
      </View>
      <ProgressBar fraction={progress / count} label={formatMilestone(milestone)} />
    </View>
  )
}
