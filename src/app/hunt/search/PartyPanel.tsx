import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'

import { getPartyCapacity, type Party } from '../../../../core/hunts'
import { Button } from '../../../components/atoms'
import { listPartyOccupants } from '../../../features/hunt/occupants'
import { describePartyStatus } from '../../../features/hunt/party/party-view'
import type { RootNavigation } from '../../../navigation/routes'
import type { AccountProps } from '../../account/AccountGate'
import { PartyEmblem } from '../parts/PartyEmblem'
import { QuestPanel } from '../parts/QuestPanel'
import { Seats } from '../parts/Seats'

/** Long enough to see the seats fill before the room opens. */
const MATCH_REVEAL_MS = 1_200

export function PartyPanel({
  account,
  party,
  isNewMatch,
}: AccountProps & { party: Party; isNewMatch: boolean }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const isFocused = useIsFocused()
  const partyId = party.id

  useEffect(() => {
    if (!isNewMatch || !isFocused) return
    const timer = setTimeout(() => navigation.navigate('PartyRoom', { partyId }), MATCH_REVEAL_MS)
    return () => clearTimeout(timer)
  }, [isNewMatch, isFocused, navigation, partyId])

  return (
    <QuestPanel
      questId={party.questId}
      caption={isNewMatch ? 'Party found!' : `Your party · ${describePartyStatus(party)}`}
      trailing={<PartyEmblem party={party} />}
    >
      <Seats
        occupants={listPartyOccupants(party, account.id)}
        capacity={getPartyCapacity(party.questId)}
        isFilling={isFocused && party.isMatchmaking}
      />
      <Button
        label="Open party room"
        size="compact"
        onPress={() => navigation.navigate('PartyRoom', { partyId })}
      />
    </QuestPanel>
  )
}
