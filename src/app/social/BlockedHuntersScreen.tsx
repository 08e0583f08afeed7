import ShieldBan from 'lucide-react-native/icons/shield-ban'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '../../components/atoms'
import { EmptyView, Notice } from '../../components/molecules'
import { ListPage } from '../../components/templates'
import { describeUnknownHunter } from '../../features/social/hunter-list'
import { useSocialQuery } from '../../features/social/queries'
import { unblockHunter } from '../../features/social/relation-actions'
import { AccountGate } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { ActionButton } from './parts/ActionButton'
import { HunterRow } from './parts/HunterRow'

const TITLE = 'Blocked hunters'

function BlockedHuntersPage(): ReactElement {
  const query = useSocialQuery('listBlockedHunters')
  const hunters = query.data ?? []
  return (
    <ListPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      data={hunters}
      keyExtractor={({ id }) => id}
      renderItem={({ item: hunter }) => (
        <Card padding="tile">
          <HunterRow hunter={hunter} detail={describeUnknownHunter(hunter)}>
            <ActionButton
              label="Unblock"
              accessibilityLabel={`Unblock ${hunter.displayName}`}
              variant="outline"
              action={() => unblockHunter(hunter)}
            />
          </HunterRow>
        </Card>
      )}
      ListHeaderComponent={
        hunters.length > 0 ? (
          <View className="pb-3">
            <Notice message="They aren’t told. Direct messages and invites that they send now never reach you, even after an unblock." />
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyView
            icon={ShieldBan}
            title="You haven’t blocked anyone"
            hint="To block a hunter, open their guild card or hold one of their messages."
          />
        ) : (
          <QueryPlaceholder subject="your block list" query={query} />
        )
      }
    />
  )
}

export function BlockedHuntersScreen(): ReactElement {
  return <AccountGate title={TITLE}>{() => <BlockedHuntersPage />}</AccountGate>
}
