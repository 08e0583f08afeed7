import type { ReactElement } from 'react'

import type { PartyPreview } from '../../../../core/hunts'
import { MonsterEmblem } from '../../../components/art'
import { getQuestView } from '../../../features/hunt/format'
import { ElapsedTime } from './ElapsedTime'
import { PopIn } from './PopIn'

/** The quest's monster, or the clock of the hunt in progress. */
export function PartyEmblem({ party }: { party: PartyPreview }): ReactElement {
  if (party.huntStartedAt !== null)
    return <ElapsedTime since={party.huntStartedAt} variant="heading" />
  return (
    <PopIn key={party.questId}>
      <MonsterEmblem monsterId={getQuestView(party.questId).monsterId} size={48} />
    </PopIn>
  )
}
