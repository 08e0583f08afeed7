import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { LocaleScene } from '../../../components/art'
import { Text } from '../../../components/atoms'
import { ArtCard } from '../../../components/molecules'
import { getQuestView } from '../../../features/hunt/format'
import { getPalette, useTheme } from '../../../theme'

interface QuestPanelProps {
  /** Null for any quest. */
  questId: string | null
  caption: string
  trailing?: ReactNode
  children: ReactNode
}

/** The dark card of a search or a party. Its scene is faint, because text spans its whole width. */
export function QuestPanel({
  questId,
  caption,
  trailing,
  children,
}: QuestPanelProps): ReactElement {
  const { title, localeId = 'windward-plains' } = getQuestView(questId)
  const tint = getPalette(useTheme().id, 'light').brandText
  return (
    <ArtCard
      background={
        <View className="flex-1" style={{ backgroundColor: tint }}>
          <View className="flex-1 opacity-20">
            <LocaleScene localeId={localeId} />
          </View>
        </View>
      }
    >
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="caption" numberOfLines={2} aria-live="polite">
              {caption}
            </Text>
            <Text variant="title" weight="bold" numberOfLines={2} testID="quest-title">
              {title}
            </Text>
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </ArtCard>
  )
}
