import type { ReactElement } from 'react'

import { useHuntPhase } from '../../../features/hunt/hunt-store'
import type { AccountProps } from '../../account/AccountGate'
import { IdlePanel } from './IdlePanel'
import { PartyPanel } from './PartyPanel'
import { SearchingPanel } from './SearchingPanel'
import { TimedOutPanel } from './TimedOutPanel'

export function MatchPanel({ account }: AccountProps): ReactElement {
  const phase = useHuntPhase()
  switch (phase.name) {
    case 'idle':
      return <IdlePanel account={account} heading="Matchmaker" />
    case 'canceled':
      return <IdlePanel account={account} heading="Search canceled" />
    case 'searching':
      return <SearchingPanel account={account} ticket={phase.ticket} />
    case 'timedOut':
      return <TimedOutPanel ticket={phase.ticket} />
    case 'matched':
    case 'inParty':
      return (
        <PartyPanel account={account} party={phase.party} isNewMatch={phase.name === 'matched'} />
      )
  }
}
