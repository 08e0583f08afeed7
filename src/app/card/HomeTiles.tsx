import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useSessionStore } from '../../features/account/session-store'
import type { RootNavigation } from '../../navigation/routes'
import { DailyHuntCard } from '../hunt/DailyHuntCard'
import { CheckInPanel } from './home/CheckInPanel'

export function HomeTiles(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const account = useSessionStore((state) => state.account)
  return (
    <View className="gap-3">
      {account?.bannedAt === null && (
        <CheckInPanel
          key={account.id}
          history={account}
          onStreakPress={() => navigation.navigate('Rewards')}
        />
      )}
      <DailyHuntCard />
    </View>
  )
}
