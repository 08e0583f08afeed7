import { useNavigation } from '@react-navigation/native'
import Anvil from 'lucide-react-native/icons/anvil'
import Columns2 from 'lucide-react-native/icons/columns-2'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { Row, RowGroup } from '../../../components/molecules'
import { confirmAndDiscardDraft } from '../../../features/builds/build-actions'
import { useDraftStore } from '../../../features/builds/draft-store'
import { useDraftFigures } from '../../../features/builds/use-draft-figures'
import type { RootNavigation } from '../../../navigation/routes'

export function EditorTools(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { totals } = useDraftFigures()
  const unsavedDraft = useDraftStore(({ draft, unsavedDrafts }) =>
    unsavedDrafts.find(({ buildId }) => buildId === draft?.buildId),
  )
  return (
    <RowGroup>
      <Row
        icon={Anvil}
        title="Materials list"
        onPress={() => navigation.navigate('BuildMaterials')}
      />
      <Row icon={Columns2} title="Compare" onPress={() => navigation.navigate('CompareBuilds')} />
      {totals.skills.length > 0 && (
        <Row
          icon={ListChecks}
          title="Optimize for these skills"
          onPress={() => navigation.navigate('Optimizer', { seedFromDraft: true })}
        />
      )}
      {unsavedDraft && (
        <Row
          icon={Trash}
          title="Discard changes"
          isDestructive
          trailing={null}
          onPress={() => void confirmAndDiscardDraft(unsavedDraft.buildId)}
        />
      )}
    </RowGroup>
  )
}
