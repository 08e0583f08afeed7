import { useNavigation } from '@react-navigation/native'
import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'

import { COSMETIC_ITEMS, isCosmeticOwned, type CosmeticSlot } from '../../../../core/progression'
import { Icon, Text, Touchable } from '../../../components/atoms'
import { SLOT_LABELS } from '../../../features/card/format'
import { useEquipCosmetic } from '../../../features/card/use-cosmetics'
import type { RootNavigation } from '../../../navigation/routes'
import type { AccountProps } from '../../account/AccountGate'
import { CosmeticTile, TileGrid } from './CosmeticTile'
import { OwnedStatus } from './ItemStatus'
import { PurchasesLoader } from './PurchasesLoader'

function ShopTile({ slot }: { slot: CosmeticSlot }): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Touchable
      onPress={() => navigation.navigate('Shop', { slot })}
      className="grow items-center justify-center gap-2 rounded-card border border-dashed border-border-strong px-3 py-10"
    >
      <Icon source={Store} size={28} strokeWidth={1.75} tone="brand" />
      <Text variant="label" tone="brand" className="text-center">
        More {SLOT_LABELS[slot].plural.toLowerCase()}
      </Text>
    </Touchable>
  )
}

/** Equips one of the hunter's own items. The first tile empties the slot. */
export function OwnedItemPicker({
  account,
  slot,
}: AccountProps & { slot: CosmeticSlot }): ReactElement {
  const { mutate, variables, isPending } = useEquipCosmetic()

  function renderTile(itemId: string | null, name: string): ReactElement {
    const isEquipped = account.equipped[slot] === itemId
    const isEquipping = isPending && variables.slot === slot && variables.itemId === itemId
    return (
      <CosmeticTile
        key={name}
        role="radio"
        slot={slot}
        itemId={itemId}
        name={name}
        hunter={account}
        isSelected={isEquipped}
        onPress={() => mutate({ slot, itemId })}
      >
        {isEquipped ? (
          <OwnedStatus label="Equipped" />
        ) : (
          <Text variant="caption" tone="muted">
            {isEquipping ? 'Saving…' : 'Tap to use'}
          </Text>
        )}
      </CosmeticTile>
    )
  }

  return (
    <PurchasesLoader account={account}>
      {(purchasedIds) => (
        <TileGrid>
          {renderTile(null, SLOT_LABELS[slot].empty)}
          {COSMETIC_ITEMS.filter(
            (item) => item.slot === slot && isCosmeticOwned(item, account, purchasedIds),
          ).map((item) => renderTile(item.id, item.name))}
          <ShopTile slot={slot} />
        </TileGrid>
      )}
    </PurchasesLoader>
  )
}
