import { randomUUID } from 'expo-crypto'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { isCosmeticOwned, type CosmeticItem } from '../../../../core/progression'
import { Button, Text } from '../../../components/atoms'
import { Notice } from '../../../components/molecules'
import { describePurchaseError, formatMarks, formatMilestone } from '../../../features/card/format'
import {
  useBuyCosmetic,
  useEquipCosmetic,
  usePurchasedIds,
} from '../../../features/card/use-cosmetics'
import { useIsOffline } from '../../../features/connection'
import type { AccountProps } from '../../account/AccountGate'
import { MilestoneStatus } from './ItemStatus'

/** Buy, equip or unequip; or the progress toward an item that is earned. */
export function ItemAction({ account, item }: AccountProps & { item: CosmeticItem }): ReactElement {
  const purchases = usePurchasedIds()
  const buying = useBuyCosmetic()
  const equipping = useEquipCosmetic()
  const isOffline = useIsOffline()
  const isEquipped = account.equipped[item.slot] === item.id

  if (isEquipped || isCosmeticOwned(item, account, purchases.data ?? [])) {
    return (
      <>
        {buying.isSuccess && !isEquipped && (
          <Notice tone="increase" icon={PartyPopper} message={`${item.name} is yours.`} />
        )}
        <Button
          label={isEquipped ? 'Unequip' : 'Equip'}
          variant={isEquipped ? 'outline' : 'primary'}
          isBusy={equipping.isPending}
          isDisabled={isOffline}
          onPress={() => equipping.mutate({ slot: item.slot, itemId: isEquipped ? null : item.id })}
        />
      </>
    )
  }

  if (item.milestone) {
    return (
      <>
        <Text variant="label">{formatMilestone(item.milestone)} to earn this</Text>
        <MilestoneStatus milestone={item.milestone} hunter={account} />
      </>
    )
  }

  return (
    <>
      {buying.error && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={describePurchaseError(buying.error, item.price - account.currency)}
        />
      )}
      <Button
        label={`Buy for ${formatMarks(item.price)}`}
        isBusy={buying.isPending || purchases.isLoading}
        isDisabled={isOffline}
        onPress={() => buying.mutate({ itemId: item.id, requestId: randomUUID() })}
      />
    </>
  )
}
