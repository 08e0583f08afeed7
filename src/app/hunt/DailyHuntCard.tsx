import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getDailyHunt } from '../../../core/hunts'
import { getMsUntilNextUtcDay } from '../../../core/progression'
import { Badge, Text } from '../../components/atoms'
import { MonsterArtCard } from '../../components/art'
import { Sheet } from '../../components/organisms'
import { useServerTime } from '../../features/card/use-server-time'
import { formatHoursOrMinutes, getQuestView } from '../../features/hunt/format'
import { QuestLinks } from './parts/QuestLinks'

export function DailyHuntCard(): ReactElement {
  const now = useServerTime(60_000)
  const [isOpen, setIsOpen] = useState(false)
  const quest = getDailyHunt(now)
  const { title, stars, localeName, localeId, monsterId } = getQuestView(quest.id)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <MonsterArtCard
        monsterId={monsterId}
        localeId={localeId}
        accessibilityLabel={`Today’s hunt: ${title}`}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption">
          Today’s hunt · {formatHoursOrMinutes(getMsUntilNextUtcDay(now))} left
        </Text>
        <Text variant="title" weight="bold">
          {title}
        </Text>
        <View className="mt-2 flex-row items-center gap-2">
          {stars && <Badge label={stars} tone="highlight" />}
          <Text variant="caption" numberOfLines={1} className="shrink">
            {localeName}
          </Text>
        </View>
      </MonsterArtCard>
      <Sheet title={title} isVisible={isOpen} onClose={closeSheet}>
        <QuestLinks quest={quest} onNavigate={closeSheet} />
      </Sheet>
    </>
  )
}
