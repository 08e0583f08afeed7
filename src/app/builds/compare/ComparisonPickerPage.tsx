import Columns2 from 'lucide-react-native/icons/columns-2'
import { useDeferredValue, useState, type ReactElement } from 'react'

import { EmptyView, SearchField } from '../../../components/molecules'
import { ListPage } from '../../../components/templates'
import { selectBuilds } from '../../../features/builds/build-list'
import { useBuildsStore } from '../../../features/builds/builds-store'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import { SavedBuildCard } from '../parts/SavedBuildCard'

interface ComparisonPickerPageProps {
  excludedBuildId: string | undefined
  subtitle: string
  onSelect: (buildId: string) => void
}

export function ComparisonPickerPage({
  excludedBuildId,
  subtitle,
  onSelect,
}: ComparisonPickerPageProps): ReactElement {
  const candidates = useBuildsStore((state) => state.builds).filter(
    ({ id }) => id !== excludedBuildId,
  )
  const switches = useDamageSwitches()
  const [typedQuery, setTypedQuery] = useState('')
  const query = useDeferredValue(typedQuery)
  const hasCandidates = candidates.length > 0

  return (
    <ListPage
      title="Compare"
      subtitle={`${subtitle} against…`}
      toolbar={
        hasCandidates && (
          <SearchField placeholder="Find the other build" onChangeText={setTypedQuery} />
        )
      }
      data={selectBuilds(candidates, { query, weaponType: null, sortOrder: 'recent' }, switches)}
      keyExtractor={({ id }) => id}
      renderItem={({ item: build }) => (
        <SavedBuildCard build={build} onPress={() => onSelect(build.id)} />
      )}
      ListEmptyComponent={
        <EmptyView
          icon={Columns2}
          title={hasCandidates ? 'No matching builds' : 'Nothing to compare with'}
          hint={
            hasCandidates
              ? 'Try another word.'
              : 'Save another build, then see the two side by side here.'
          }
        />
      }
    />
  )
}
