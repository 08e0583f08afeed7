import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Flag from 'lucide-react-native/icons/flag'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'

import { Badge, CountBadge, Icon, type IconSource } from '../../components/atoms'
import { Row } from '../../components/molecules'
import { formatCount } from '../../features/formatting/numbers'
import { useReceivedInvites, useSocialQuery } from '../../features/social/queries'
import type { RootNavigation } from '../../navigation/routes'

interface SocialRowProps {
  icon: IconSource
  routeName: 'Friends' | 'Guild'
  summary: string | undefined
  /** What awaits an answer. It takes the place of `summary`. */
  pendingLabel: string | false
}

function SocialRow({ icon, routeName, summary, pendingLabel }: SocialRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Row
      icon={icon}
      title={routeName}
      value={pendingLabel ? undefined : summary}
      trailing={
        <>
          {pendingLabel ? <Badge tone="accent" label={pendingLabel} /> : null}
          <Icon source={ChevronRight} size={18} tone="muted" />
        </>
      }
      onPress={() => navigation.navigate(routeName)}
    />
  )
}

export function FriendsRow(): ReactElement {
  const friendCount = useSocialQuery('listFriends').data?.length
  const requestCount = useReceivedInvites('friend').length
  return (
    <SocialRow
      icon={Users}
      routeName="Friends"
      summary={friendCount ? formatCount(friendCount, 'friend') : undefined}
      pendingLabel={requestCount > 0 && formatCount(requestCount, 'request')}
    />
  )
}

export function GuildRow(): ReactElement {
  const memberCount = useSocialQuery('getOwnGuild').data?.guild?.members.length
  const inviteCount = useReceivedInvites('guild').length
  return (
    <SocialRow
      icon={Flag}
      routeName="Guild"
      summary={memberCount ? formatCount(memberCount, 'member') : undefined}
      pendingLabel={inviteCount > 0 && formatCount(inviteCount, 'invite')}
    />
  )
}

export function CardTabBadge(): ReactElement {
  return (
    <CountBadge count={useReceivedInvites('friend').length + useReceivedInvites('guild').length} />
  )
}
