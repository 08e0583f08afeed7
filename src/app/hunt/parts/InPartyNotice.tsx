import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Notice } from '../../../components/molecules'
import { HUNT_ERROR_MESSAGES } from '../../../features/hunt/error-messages'
import type { RootNavigation } from '../../../navigation/routes'

export function InPartyNotice({ partyId }: { partyId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Notice
      message={HUNT_ERROR_MESSAGES.already_in_party}
      action={{ label: 'Open party', onPress: () => navigation.push('PartyRoom', { partyId }) }}
    />
  )
}
