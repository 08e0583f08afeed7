import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MonsterArtCard } from '../../../components/art'
import { Badge, Text } from '../../../components/atoms'
import { getQuestView } from '../../../features/hunt/format'

interface RolledQuestCardProps {
  questId: string
  caption: string
  minHeight?: number
  onPress?: () => void
}

export function RolledQuestCard({
  questId,
  caption,
  ...cardProps
}: RolledQuestCardProps): ReactElement {
  const { title, stars, localeName, localeId, monsterId } = getQuestView(questId)
  return (
    <MonsterArtCard monsterId={monsterId} localeId={localeId} {...cardProps}>
      <Text variant="caption">{caption}</Text>
      <Text variant="title" weight="bold">
        {title}
      </Text>
      <View className="mt-2 flex-row items-center gap-2">
        {stars ? <Badge label={stars} tone="highlight" /> : null}
        <Text variant="caption">{localeName}</Text>
      </View>
    </MonsterArtCard>
  )
}
