import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Settings from 'lucide-react-native/icons/settings'
import Share2 from 'lucide-react-native/icons/share-2'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Store from 'lucide-react-native/icons/store'
import Trophy from 'lucide-react-native/icons/trophy'
import { useState, type ReactElement } from 'react'

import { COSMETIC_ITEMS, findNextMilestoneItem, isCosmeticOwned } from '../../../core/progression'
import { IconButton } from '../../components/atoms'
import { Notice, Row, RowGroup } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { formatMarks } from '../../features/card/format'
import { usePurchasedIds } from '../../features/card/use-cosmetics'
import { useOwnCard } from '../../features/card/use-own-card'
import type { RootNavigation } from '../../navigation/routes'
import { AccountGate, type AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { FriendsRow, GuildRow } from '../social/SocialLinks'
import { FavoriteBuildSection } from './guild-card/FavoriteBuildSection'
import { GuildCard } from './guild-card/GuildCard'
import { ShareCardSheet } from './guild-card/ShareCardSheet'
import { useHeroPlayback } from './guild-card/use-hero-playback'

const TITLE = 'Guild card'

function SettingsButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  )
}

function CardLinks({ account }: AccountProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const purchasedIds = usePurchasedIds().data
  const ownedItems =
    purchasedIds && COSMETIC_ITEMS.filter((item) => isCosmeticOwned(item, account, purchasedIds))
  const nextItem = findNextMilestoneItem('level', account.level)
  return (
    <RowGroup>
      <Row
        icon={Store}
        title="Shop"
        value={formatMarks(account.currency)}
        onPress={() => navigation.navigate('Shop')}
      />
      <Row
        icon={Sparkles}
        title="Cosmetics"
        value={ownedItems && `${ownedItems.length} owned`}
        onPress={() => navigation.navigate('Cosmetics')}
      />
      <FriendsRow />
      <GuildRow />
      <Row
        icon={Trophy}
        title="Rewards"
        value={nextItem && `Next at level ${nextItem.milestone.count}`}
        onPress={() => navigation.navigate('Rewards')}
      />
    </RowGroup>
  )
}

function OwnCardPage({ account }: AccountProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const card = useOwnCard(account)
  const { isPlaying, onScroll } = useHeroPlayback()
  const [isSharing, setIsSharing] = useState(false)
  const openProfile = (): void => navigation.navigate('EditProfile')
  return (
    <ScrollPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      onScroll={onScroll}
      actions={
        <>
          <IconButton icon={Pencil} label="Edit profile" onPress={openProfile} />
          <IconButton icon={Share2} label="Share card" onPress={() => setIsSharing(true)} />
          <SettingsButton />
        </>
      }
    >
      <GuildCard card={card} isPlaying={isPlaying && !isSharing} />
      {account.mainWeapon === null && (
        <Notice
          tone="brand"
          message="Your main weapon is your avatar."
          action={{ label: 'Choose', onPress: openProfile }}
        />
      )}
      <FavoriteBuildSection buildId={account.favoriteBuildId} build={card.favoriteBuild} />
      <CardLinks account={account} />
      <ShareCardSheet card={card} isVisible={isSharing} onClose={() => setIsSharing(false)} />
    </ScrollPage>
  )
}

export function CardScreen(): ReactElement {
  return (
    <AccountGate title={TITLE} guestActions={<SettingsButton />}>
      {(account) => <OwnCardPage account={account} />}
    </AccountGate>
  )
}
