import { useNavigation } from '@react-navigation/native'
import Dices from 'lucide-react-native/icons/dices'
import type { ReactElement, ReactNode } from 'react'

import type { Account } from '../../../core/contract/hunter'
import { Row, RowGroup } from '../../components/molecules'
import { useSessionStore } from '../../features/account/session-store'
import type { RootNavigation } from '../../navigation/routes'
import { SocialGate } from '../account/SocialGate'

interface HuntGateProps {
  title: string
  guestActions?: ReactNode
  children: (account: Account) => ReactNode
}

export function HuntGate({ children, ...gateProps }: HuntGateProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const account = useSessionStore((state) => state.account)
  const guestContent = (
    <RowGroup>
      <Row
        icon={Dices}
        title="Hunting alone?"
        subtitle="Roll a random quest. No account or connection needed."
        onPress={() => navigation.navigate('SoloRoll')}
      />
    </RowGroup>
  )
  return (
    <SocialGate feature="hunt" guestContent={guestContent} {...gateProps}>
      {account && children(account)}
    </SocialGate>
  )
}
