import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { isCosmeticOwned, type CosmeticItem } from '../../../../core/progression'
import { useDeferredTail } from '../../../components/atoms'
import { describeOwnership } from '../../../features/card/format'
import type { RootNavigation } from '../../../navigation/routes'
import type { AccountProps } from '../../account/AccountGate'
import { CosmeticTile, TileGrid } from './CosmeticTile'
import { MilestoneStatus, OwnedStatus, PriceStatus } from './ItemStatus'

const ON_SCREEN_TILE_COUNT = 8

interface ItemGridProps extends AccountProps {
  items: readonly CosmeticItem[]
  /** Not needed when every item is a milestone item. */
  purchasedIds?: readonly string[]
}

/** Items with their price or progress. Each opens its preview. */
export function ItemGrid({ account, items, purchasedIds = [] }: ItemGridProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const renderedItems = useDeferredTail(items, ON_SCREEN_TILE_COUNT)
  const isEquipped = (item: CosmeticItem): boolean => account.equipped[item.slot] === item.id

  function renderStatus(item: CosmeticItem): ReactElement {
    if (isCosmeticOwned(item, account, purchasedIds))
      return <OwnedStatus label={isEquipped(item) ? 'Equipped' : describeOwnership(item)} />
    if (item.milestone) return <MilestoneStatus milestone={item.milestone} hunter={account} />
    return <PriceStatus price={item.price} balance={account.currency} />
  }

  return (
    <TileGrid>
      {renderedItems.map((item) => (
        <CosmeticTile
          key={item.id}
          slot={item.slot}
          itemId={item.id}
          name={item.name}
          hunter={account}
          isSelected={isEquipped(item)}
          onPress={() => navigation.navigate('CosmeticPreview', { itemId: item.id })}
        >
          {renderStatus(item)}
        </CosmeticTile>
      ))}
    </TileGrid>
  )
}
