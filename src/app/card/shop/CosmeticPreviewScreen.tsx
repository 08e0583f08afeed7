import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { HunterSummary } from '../../../../core/contract/hunter'
import { findCosmetic, type CosmeticItem, type CosmeticSlot } from '../../../../core/progression'
import { Card, Text } from '../../../components/atoms'
import { ScrollPage } from '../../../components/templates'
import { SLOT_LABELS } from '../../../features/card/format'
import { useOwnCard } from '../../../features/card/use-own-card'
import type { ScreenProps } from '../../../navigation/routes'
import { AccountGate, type AccountProps } from '../../account/AccountGate'
import { OfflineBanner } from '../../account/OfflineBanner'
import { GuildCard } from '../guild-card/GuildCard'
import { useHeroPlayback } from '../guild-card/use-hero-playback'
import { HunterAvatar } from '../HunterAvatar'
import { HunterName } from '../HunterName'
import { MarksBadge } from '../MarksBadge'
import { PageTheme } from '../PageTheme'
import { ItemAction } from './ItemAction'

const SLOT_HINTS: Record<CosmeticSlot, string> = {
  theme: 'Restyles the whole app like this page, in light and dark. Visitors see your card in it.',
  effect: 'Plays on your guild card for everyone who opens it.',
  halo: 'Frames your avatar on your card, in chat and in parties.',
  banner: 'Carries your name on your card, in chat and in parties.',
}

function ChatPreview({ hunter }: { hunter: HunterSummary }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3.5">
      <HunterAvatar hunter={hunter} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row">
          <HunterName hunter={hunter} isPressable={false} />
        </View>
        <Text>One more hunt?</Text>
      </View>
    </Card>
  )
}

function PreviewPage({ account, item }: AccountProps & { item: CosmeticItem }): ReactElement {
  const { isPlaying, onScroll } = useHeroPlayback()
  const card = { ...useOwnCard(account), equipped: { ...account.equipped, [item.slot]: item.id } }
  return (
    <PageTheme themeId={card.equipped.theme}>
      <ScrollPage
        title={SLOT_LABELS[item.slot].singular}
        actions={<MarksBadge amount={account.currency} />}
        toolbar={<OfflineBanner />}
        footer={<ItemAction key={item.id} account={account} item={item} />}
        onScroll={onScroll}
      >
        <GuildCard card={card} isPlaying={isPlaying} isStatic />
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {item.name}
          </Text>
          <Text>{item.description}</Text>
          <Text variant="caption" tone="muted">
            {SLOT_HINTS[item.slot]}
          </Text>
        </View>
        {(item.slot === 'halo' || item.slot === 'banner') && <ChatPreview hunter={card} />}
      </ScrollPage>
    </PageTheme>
  )
}

export function CosmeticPreviewScreen({ route }: ScreenProps<'CosmeticPreview'>): ReactElement {
  const item = findCosmetic(route.params.itemId)
  if (!item) throw new Error(`Unknown cosmetic itemId "${route.params.itemId}"`)
  return (
    <AccountGate title={item.name}>
      {(account) => <PreviewPage account={account} item={item} />}
    </AccountGate>
  )
}
