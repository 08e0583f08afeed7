import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'

import { EmptyView, Row, RowGroup } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import type { RootNavigation } from '../../navigation/routes'

export function BannedPage({ title }: { title: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <ScrollPage title={title}>
      <EmptyView
        icon={Ban}
        title="This account is banned"
        hint="A moderator found that it broke the community rules. The planner and the compendium still work on this phone."
      />
      <RowGroup>
        <Row
          icon={ScrollText}
          title="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Row
          icon={Settings}
          title="Settings"
          subtitle="Export your data, sign out or delete the account"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </ScrollPage>
  )
}
