import { useIsFocused, useNavigation } from '@react-navigation/native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { CountBadge, IconButton, type IconSource } from '../../../components/atoms'
import { useSessionStore } from '../../../features/account/session-store'
import { useApiQuery } from '../../../features/connection'
import { useReceivedInvites } from '../../../features/social/queries'
import type { RootNavigation } from '../../../navigation/routes'

interface CountedLinkProps {
  icon: IconSource
  label: string
  routeName: 'Friends' | 'ModerationQueue'
  count: number
}

function CountedLink({ icon, label, routeName, count }: CountedLinkProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <View>
      <IconButton
        icon={icon}
        label={count > 0 ? `${label}, ${count} waiting` : label}
        onPress={() => navigation.navigate(routeName)}
      />
      <View aria-hidden className="pointer-events-none absolute right-0 top-0.5">
        <CountBadge count={count} />
      </View>
    </View>
  )
}

export function HubActions(): ReactElement {
  const isModerator = useSessionStore((state) => state.account?.role === 'mod')
  const requestCount = useReceivedInvites('friend').length
  const queue = useApiQuery('getModerationQueue', {}, { enabled: useIsFocused() && isModerator })
  return (
    <>
      {isModerator && (
        <CountedLink
          icon={ShieldCheck}
          label="Moderation"
          routeName="ModerationQueue"
          count={queue.data?.caseCount ?? 0}
        />
      )}
      <CountedLink icon={Users} label="Friends" routeName="Friends" count={requestCount} />
    </>
  )
}
