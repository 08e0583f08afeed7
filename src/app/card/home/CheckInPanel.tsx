import Flame from 'lucide-react-native/icons/flame'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { CheckInHistory } from '../../../../core/progression'
import { Icon } from '../../../components/atoms'
import { StatTile } from '../../../components/molecules'
import { getCheckInView } from '../../../features/card/check-in-view'
import { useServerTime } from '../../../features/connection/use-server-time'
import { CheckInTile } from './CheckInTile'
import { RewardWeek } from './RewardWeek'

interface CheckInPanelProps {
  history: CheckInHistory
  onStreakPress?: () => void
}

export function CheckInPanel({ history, onStreakPress }: CheckInPanelProps): ReactElement {
  const view = getCheckInView(history, useServerTime())
  const tone = view.isStreakActive ? 'accent' : 'muted'
  return (
    <View className="z-10 gap-2">
      <View className="z-10 flex-row gap-3">
        <View className="flex-1 flex-row">
          <StatTile
            label={view.streakLabel}
            value={view.streakText}
            tone={tone}
            leading={<Icon source={Flame} tone={tone} />}
            onPress={onStreakPress}
          />
        </View>
        <CheckInTile view={view} />
      </View>
      <RewardWeek week={view.week} />
    </View>
  )
}
