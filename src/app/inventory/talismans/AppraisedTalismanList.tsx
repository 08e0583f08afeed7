import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'

import type { Talisman } from '../../../../core/builds'
import { getTalismanKey } from '../../../../core/builds/talismans'
import { TalismanGlyph } from '../../../components/art'
import { EmptyView } from '../../../components/molecules'
import { PageList } from '../../../components/templates'
import { useInventoryStore } from '../../../features/inventory/inventory-store'
import { filterTalismansBySkill } from '../../../features/inventory/talisman-box'
import type { RootNavigation } from '../../../navigation/routes'
import { NoMatchView } from '../NoMatchView'
import { TalismanCard } from './TalismanCard'

export interface TalismanListProps {
  query: string
  isOutclassed: (talisman: Talisman) => boolean
}

function EmptyBoxView(): ReactElement {
  return (
    <EmptyView
      icon={TalismanGlyph}
      title="No appraised talismans yet"
      hint="Add one, or paste a list from another tool. The optimizer tries every one you own."
    />
  )
}

export function AppraisedTalismanList({ query, isOutclassed }: TalismanListProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const talismans = useInventoryStore((inventory) => inventory.appraisedTalismans)
  const matches = useMemo(() => filterTalismansBySkill(talismans, query), [talismans, query])
  return (
    <PageList
      hasFooter
      data={matches}
      keyExtractor={getTalismanKey}
      scrollResetKey={query}
      ListEmptyComponent={talismans.length === 0 ? EmptyBoxView : NoMatchView}
      renderItem={({ item }) => (
        <TalismanCard
          talisman={item}
          isOutclassed={isOutclassed(item)}
          onPress={() =>
            navigation.navigate('TalismanEditor', { talismanKey: getTalismanKey(item) })
          }
        />
      )}
    />
  )
}
