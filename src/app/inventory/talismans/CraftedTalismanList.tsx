import type { ReactElement } from 'react'

import { createCraftedTalisman } from '../../../../core/builds'
import { listTalismans } from '../../../../core/catalog'
import { filterByQuery } from '../../../../core/catalog/search'
import { TalismanGlyph } from '../../../components/art'
import { RowGroup, ToggleRow } from '../../../components/molecules'
import { PageList } from '../../../components/templates'
import { formatSkillLevels } from '../../../features/formatting/equipment'
import { setCraftedOwned, useInventoryStore } from '../../../features/inventory/inventory-store'
import { NoMatchView } from '../NoMatchView'
import type { TalismanListProps } from './AppraisedTalismanList'

export function CraftedTalismanList({ query, isOutclassed }: TalismanListProps): ReactElement {
  const unownedIds = useInventoryStore((inventory) => inventory.unownedCraftedIds)
  return (
    <PageList
      hasFooter
      data={filterByQuery(listTalismans(), query, 'talisman')}
      keyExtractor={({ id }) => id}
      scrollResetKey={query}
      ListEmptyComponent={NoMatchView}
      renderItem={({ item }) => (
        <RowGroup>
          <ToggleRow
            role="checkbox"
            title={item.name}
            subtitle={
              formatSkillLevels(item.skills) +
              (isOutclassed(createCraftedTalisman(item)) ? ' · Outclassed' : '')
            }
            leading={<TalismanGlyph size={34} rarity={item.rarity} />}
            isChecked={!unownedIds.includes(item.id)}
            onChange={(isOwned) => setCraftedOwned([item.id], isOwned)}
          />
        </RowGroup>
      )}
    />
  )
}
