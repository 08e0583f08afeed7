import type { ReactElement } from 'react'
import { View } from 'react-native'

import { summarizeBuild } from '../../../../core/builds'
import type { HunterCard } from '../../../../core/contract/card'
import { BrandMark } from '../../../components/art'
import { Text } from '../../../components/atoms'
import { Sheet, type SheetVisibility } from '../../../components/organisms'
import { BuildSummaryCard } from '../../builds/BuildSummaryCard'
import { ShareImagePanel } from '../../sharing/ShareImagePanel'
import { GuildCard } from './GuildCard'

function CardPicture({ card }: { card: HunterCard }): ReactElement {
  return (
    <View className="gap-2 bg-raised p-2">
      <GuildCard card={card} isStatic />
      {card.favoriteBuild && <BuildSummaryCard summary={summarizeBuild(card.favoriteBuild)} />}
      <View className="flex-row items-center justify-center gap-1.5">
        <BrandMark size={20} />
        <Text variant="caption" weight="semibold" tone="muted">
          Add me by hunter ID in Whetstone
        </Text>
      </View>
    </View>
  )
}

export function ShareCardSheet({
  card,
  ...visibility
}: SheetVisibility & { card: HunterCard }): ReactElement {
  return (
    <Sheet title="Share your card" {...visibility}>
      <ShareImagePanel fileName={`guild-card-${card.hunterId}.png`}>
        <CardPicture card={card} />
      </ShareImagePanel>
    </Sheet>
  )
}
