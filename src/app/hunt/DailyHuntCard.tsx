import { useState, type ReactElement } from 'react'

import { getDailyHunt } from '../../../core/hunts'
import { getMsUntilNextUtcDay } from '../../../core/progression'
import { Sheet } from '../../components/organisms'
import { useServerTime } from '../../features/connection/use-server-time'
import { formatHoursOrMinutes } from '../../features/formatting/durations'
import { getQuestView } from '../../features/hunt/format'
import { QuestLinks } from './parts/QuestLinks'
import { RolledQuestCard } from './parts/RolledQuestCard'

export function DailyHuntCard(): ReactElement {
  const now = useServerTime()
  const [isOpen, setIsOpen] = useState(false)
  const quest = getDailyHunt(now)
  const timeLeft = formatHoursOrMinutes(getMsUntilNextUtcDay(now))
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <RolledQuestCard
        questId={quest.id}
        caption={`Today’s hunt · ${timeLeft} left`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={getQuestView(quest.id).title} isVisible={isOpen} onClose={closeSheet}>
        <QuestLinks quest={quest} onNavigate={closeSheet} />
      </Sheet>
    </>
  )
}
