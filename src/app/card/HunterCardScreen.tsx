import { useNavigation } from '@react-navigation/native'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'

import { summarizeBuild, type NamedLoadout } from '../../../core/builds'
import { encodeBuildCode } from '../../../core/builds/code'
import { hasErrorCode } from '../../../core/contract/errors'
import { EmptyView, Notice, Section } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useApiQuery } from '../../features/connection'
import type { RootNavigation, ScreenProps } from '../../navigation/routes'
import { AccountGate, type AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { BuildSummaryCard } from '../builds/BuildSummaryCard'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { HunterActions } from '../social/HunterActions'
import { EquippedCosmeticList } from './guild-card/EquippedCosmeticList'
import { GuildCard } from './guild-card/GuildCard'
import { useHeroPlayback } from './guild-card/use-hero-playback'
import { PageTheme } from './PageTheme'

const TITLE = 'Guild card'

function ImportableBuild({ build }: { build: NamedLoadout }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Section title="Favorite build" detail="Tap to view and import">
      <BuildSummaryCard
        summary={summarizeBuild(build)}
        onPress={() => navigation.navigate('ImportBuild', { code: encodeBuildCode(build) })}
      />
    </Section>
  )
}

function PublicCardPage({ account, hunterId }: AccountProps & { hunterId: string }): ReactElement {
  const { data, error, refetch } = useApiQuery('getHunterCard', { hunterId })
  const { isPlaying, onScroll } = useHeroPlayback()
  const isMissing = hasErrorCode(error, 'not_found', 'invalid_request')
  const card = isMissing ? undefined : data

  function renderContent(): ReactElement {
    if (isMissing) {
      return (
        <EmptyView
          icon={UserX}
          title="No hunter has this ID"
          hint="Check the ID. The account may also have been deleted."
        />
      )
    }
    if (!card) return <QueryPlaceholder subject="this card" query={{ error, refetch }} />
    return (
      <>
        <GuildCard card={card} isPlaying={isPlaying} />
        {card.id === account.id ? (
          <Notice message="This is how other hunters see your card." />
        ) : (
          <HunterActions hunter={card} />
        )}
        {card.favoriteBuild && <ImportableBuild build={card.favoriteBuild} />}
        <EquippedCosmeticList equipped={card.equipped} />
      </>
    )
  }

  return (
    <PageTheme themeId={(card ?? account).equipped.theme}>
      <ScrollPage title={TITLE} toolbar={<OfflineBanner />} onScroll={onScroll}>
        {renderContent()}
      </ScrollPage>
    </PageTheme>
  )
}

export function HunterCardScreen({ route }: ScreenProps<'HunterCard'>): ReactElement {
  return (
    <AccountGate title={TITLE}>
      {(account) => <PublicCardPage account={account} hunterId={route.params.hunterId} />}
    </AccountGate>
  )
}
