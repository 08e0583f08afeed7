import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getPartyCapacity } from '../../../../core/hunts'
import { Button } from '../../../components/atoms'
import { useIsOffline } from '../../../features/connection'
import { listSearchOccupants } from '../../../features/hunt/occupants'
import { useHuntPreferencesStore } from '../../../features/hunt/preferences'
import { formatSearchScope } from '../../../features/hunt/search/search-view'
import { useStartSearch } from '../../../features/hunt/search/use-search'
import type { RootNavigation } from '../../../navigation/routes'
import type { AccountProps } from '../../account/AccountGate'
import { QuestPanel } from '../parts/QuestPanel'
import { Seats } from '../parts/Seats'

/** The last search's choices, ready to run again with one tap. */
export function IdlePanel({ account, heading }: AccountProps & { heading: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const questId = useHuntPreferencesStore((preferences) => preferences.questId)
  const region = useHuntPreferencesStore((preferences) => preferences.region) ?? account.region
  const isOffline = useIsOffline()
  const starting = useStartSearch()
  const scope = formatSearchScope({ questId, region, hunterRank: account.hunterRank })
  return (
    <QuestPanel questId={questId} caption={`${heading} · ${scope}`}>
      <Seats occupants={listSearchOccupants(account, [])} capacity={getPartyCapacity(questId)} />
      <View className="flex-row gap-2">
        <Button
          label="Find a party"
          size="compact"
          isBusy={starting.isPending}
          isDisabled={isOffline}
          onPress={() => starting.mutate({ questId, region })}
          className="flex-1"
        />
        <Button
          label="Change"
          accessibilityLabel="Change search"
          variant="outline"
          size="compact"
          onPress={() => navigation.navigate('Matchmaker')}
        />
      </View>
    </QuestPanel>
  )
}
