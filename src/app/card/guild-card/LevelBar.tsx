import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getLevelProgress } from '../../../../core/progression'
import { ProgressBar, Text } from '../../../components/atoms'
import { formatInteger } from '../../../features/formatting/numbers'

export function LevelBar({ xp }: { xp: number }): ReactElement {
  const { level, nextLevelXp, fraction } = getLevelProgress(xp)
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">Level {level}</Text>
        <Text variant="caption" tone="muted" isTabular>
          {formatInteger(xp)} / {formatInteger(nextLevelXp)} XP
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={`Progress to level ${level + 1}`} />
    </View>
  )
}
