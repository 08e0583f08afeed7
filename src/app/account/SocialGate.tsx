import { useNavigation } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'

import { EmptyView } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import type { RootNavigation } from '../../navigation/routes'

interface SocialGateProps {
  feature: 'hunt' | 'chat' | 'card'
  title: string
  /** Header buttons that a guest can use. */
  guestActions?: ReactNode
  /** What a guest can use without an account, shown under the invitation. */
  guestContent?: ReactNode
  children: ReactNode
}

/** Shows `children` to a signed-in hunter, and a page that says what signing in brings to a guest. */
export function SocialGate({
  title,
  guestActions,
  guestContent,
  children,
}: SocialGateProps): ReactNode {
  const navigation = useNavigation<RootNavigation>()
  if (useSessionStore((state) => state.status === 'signedIn')) return children
  return (
    <ScrollPage title={title} actions={guestActions}>
      <EmptyView
        icon={Users}
        title="Hunt together"
        hint="Sign in to meet other hunters."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn', { mode: 'signIn' }),
        }}
      />
      {guestContent}
    </ScrollPage>
  )
}
