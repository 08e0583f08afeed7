import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import type { CosmeticSlot } from '../../../../core/progression'
import { Card } from '../../../components/atoms'
import { ScrollPage } from '../../../components/templates'
import { useOwnCard } from '../../../features/card/use-own-card'
import { AccountGate, type AccountProps } from '../../account/AccountGate'
import { OfflineBanner } from '../../account/OfflineBanner'
import { CardHero } from '../guild-card/CardHero'
import { useHeroPlayback } from '../guild-card/use-hero-playback'
import { OwnedItemPicker } from './OwnedItemPicker'
import { SlotTabs } from './SlotTabs'

const TITLE = 'Cosmetics'

function InventoryPage({ account }: AccountProps): ReactElement {
  const [slot, setSlot] = useState<CosmeticSlot>('theme')
  const { isPlaying, onScroll } = useHeroPlayback()
  const card = useOwnCard(account)
  return (
    <ScrollPage title={TITLE} toolbar={<OfflineBanner />} onScroll={onScroll}>
      <Card padding="none" className="overflow-hidden">
        <CardHero card={card} isPlaying={isPlaying} />
      </Card>
      <View className="-my-2">
        <SlotTabs value={slot} onChange={setSlot} />
      </View>
      <OwnedItemPicker account={account} slot={slot} />
    </ScrollPage>
  )
}

export function CosmeticsScreen(): ReactElement {
  return <AccountGate title={TITLE}>{(account) => <InventoryPage account={account} />}</AccountGate>
}
