import Globe from 'lucide-react-native/icons/globe'
import { type ReactElement } from 'react'

import { findMonster } from '../../../core/catalog'
import { REGION_NAMES } from '../../../core/contract/hunter'
import { Button, Card, Text } from '../../components/atoms'
import { Row, RowGroup } from '../../components/molecules'
import { Select } from '../../components/organisms'
import { ScrollPage } from '../../components/templates'
import { useIsOffline } from '../../features/connection'
import { REGION_OPTIONS } from '../../features/hunt/format'
import { useHuntStore } from '../../features/hunt/hunt-store'
import { useSearchForm } from '../../features/hunt/search/use-search-form'
import type { ScreenProps } from '../../navigation/routes'
import type { AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { PlayDetailsFields } from '../card/profile/PlayDetailsFields'
import { HuntGate } from './HuntGate'
import { InPartyNotice } from './parts/InPartyNotice'
import { QuestField } from './parts/QuestField'

const TITLE = 'Matchmaker'

function MatchmakerPage({
  account,
  navigation,
  route,
}: AccountProps & ScreenProps<'Matchmaker'>): ReactElement {
  const target = route.params ?? {}
  const form = useSearchForm(account, target)
  const partyId = useHuntStore((state) => state.party?.id)
  const isSearching = useHuntStore((state) => state.ticket?.state === 'searching')
  const isOffline = useIsOffline()

  return (
    <ScrollPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      footer={
        <Button
          label={isSearching ? 'Replace current search' : 'Start search'}
          isBusy={form.isSubmitting}
          isDisabled={isOffline || partyId !== undefined || form.questError !== undefined}
          onPress={() => form.submitSearch(() => navigation.popTo('Tabs', { screen: 'Hunt' }))}
        />
      }
    >
      {partyId ? <InPartyNotice partyId={partyId} /> : null}
      <QuestField
        questId={form.questId}
        error={form.questError}
        hunterRank={form.hunterRank}
        defaultQuery={target.monsterId && findMonster(target.monsterId)?.name}
        onSelect={form.setQuestId}
        onSelectAny={() => form.setQuestId(null)}
      />
      <RowGroup>
        <Select
          title="Region"
          options={REGION_OPTIONS}
          value={form.region}
          onChange={form.setRegion}
          renderTrigger={(openSheet) => (
            <Row
              icon={Globe}
              title="Region"
              value={REGION_NAMES[form.region]}
              onPress={openSheet}
            />
          )}
        />
      </RowGroup>
      <Card className="gap-4 pb-1">
        <PlayDetailsFields control={form.profileControl} />
      </Card>
      <Text variant="caption" tone="muted">
        You’ll meet hunters near your rank whose crossplay setting works with yours. These choices
        are kept for next time.
      </Text>
    </ScrollPage>
  )
}

export function MatchmakerScreen(props: ScreenProps<'Matchmaker'>): ReactElement {
  return (
    <HuntGate title={TITLE}>
      {(account) => <MatchmakerPage account={account} {...props} />}
    </HuntGate>
  )
}
