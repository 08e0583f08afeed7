import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button } from '../../components/atoms'
import { ScrollPage } from '../../components/templates'
import {
  useIsPresenceKnown,
  useReceivedInvites,
  useSocialQuery,
} from '../../features/social/queries'
import type { RootNavigation } from '../../navigation/routes'
import { AccountGate, type AccountProps } from '../account/AccountGate'
import { OfflineBanner } from '../account/OfflineBanner'
import { QueryPlaceholder } from '../shell/QueryPlaceholder'
import { GuildOffers } from './guild/GuildOffers'
import { GuildRoster } from './guild/GuildRoster'

const TITLE = 'Guild'

function GuildPage({ account }: AccountProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const query = useSocialQuery('getOwnGuild', { isPolling: useIsFocused() })
  const isPresenceKnown = useIsPresenceKnown(query)
  const hasInvites = useReceivedInvites('guild').length > 0
  const { data } = query
  if (data?.guild)
    return <GuildRoster guild={data.guild} userId={account.id} isPresenceKnown={isPresenceKnown} />
  return (
    <ScrollPage
      title={TITLE}
      toolbar={<OfflineBanner />}
      footer={
        data && (
          <Button
            label="Start a guild"
            variant={hasInvites ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('CreateGuild')}
          />
        )
      }
    >
      {data ? (
        <GuildOffers account={account} />
      ) : (
        <QueryPlaceholder subject="your guild" query={query} />
      )}
    </ScrollPage>
  )
}

export function GuildScreen(): ReactElement {
  return <AccountGate title={TITLE}>{(account) => <GuildPage account={account} />}</AccountGate>
}
