import { useNavigation } from '@react-navigation/native'
import Dices from 'lucide-react-native/icons/dices'
import type { ReactElement } from 'react'

import { Row, RowGroup } from '../../components/molecules'
import type { RootNavigation } from '../../navigation/routes'
import { AccountGate, type AccountGateProps } from '../account/AccountGate'

type HuntGateProps = Pick<AccountGateProps, 'title' | 'guestActions' | 'children'>

export function HuntGate(props: HuntGateProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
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
  return <AccountGate feature="hunt" guestContent={guestContent} {...props} />
}
