import type { ReactElement } from 'react'

import { useHuntStore } from '../../features/hunt/hunt-store'
import type { ScreenProps } from '../../navigation/routes'
import { HuntGate } from './HuntGate'
import { PartyPreviewPage } from './party/PartyPreviewPage'
import { PartyRoom } from './party/PartyRoom'

export function PartyRoomScreen({ route }: ScreenProps<'PartyRoom'>): ReactElement {
  const { partyId } = route.params
  const party = useHuntStore((state) => state.party)
  return (
    <HuntGate title="Party">
      {(account) =>
        party?.id === partyId ? (
          <PartyRoom key={partyId} party={party} userId={account.id} />
        ) : (
          <PartyPreviewPage partyId={partyId} />
        )
      }
    </HuntGate>
  )
}
