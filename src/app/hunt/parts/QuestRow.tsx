import type { ReactElement, ReactNode } from 'react'

import { MonsterEmblem } from '../../../components/art'
import { Row } from '../../../components/molecules'
import { joinParts } from '../../../features/formatting/text'
import { getQuestView } from '../../../features/hunt/format'

interface QuestRowProps {
  /** Null for any quest. */
  questId: string | null
  trailing?: ReactNode
  onPress?: () => void
}

export function QuestRow({ questId, ...rowProps }: QuestRowProps): ReactElement {
  const { title, subtitle, limits, monsterId } = getQuestView(questId)
  return (
    <Row
      title={title}
      subtitle={joinParts(subtitle, limits)}
      leading={<MonsterEmblem monsterId={monsterId} size={44} />}
      {...rowProps}
    />
  )
}
