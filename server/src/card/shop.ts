import type { RouteInput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { findCosmetic, isCosmeticOwned } from '../../../core/progression'
import { lockHunter, updateHunter } from '../accounts/hunters'
import { runOnce } from '../accounts/run-once'
import type { Context } from '../kernel/context'
import { updatePublicFields } from './profile'

export async function listPurchasedIds({ stores }: Context, userId: string): Promise<string[]> {
  const purchases = await stores.purchases.list(userId)
  return purchases.map((purchase) => purchase.itemId)
}

export function buyCosmetic(
  context: Context,
  userId: string,
  { itemId, requestId }: RouteInput<'buyCosmetic'>,
): Promise<Account> {
  return runOnce(context, { userId, requestId }, async (tx) => {
    const item = findCosmetic(itemId)
    if (!item) throw new ApiError('not_found')
    const hunter = await lockHunter(tx, userId)
    if (isCosmeticOwned(item, hunter, await listPurchasedIds(tx, userId))) {
      throw new ApiError('item_already_owned')
    }
    const { price } = item
    if (price === undefined) throw new ApiError('item_not_for_sale')
    if (hunter.currency < price) throw new ApiError('insufficient_currency')

    await tx.stores.purchases.insert({ userId, itemId, price, purchasedAt: tx.clock.now() })
    tx.events.sendToHunters([userId], 'shop.purchase', { itemId })
    return updateHunter(tx, userId, { currency: hunter.currency - price })
  })
}

export function equipCosmetic(
  context: Context,
  userId: string,
  { slot, itemId }: RouteInput<'equipCosmetic'>,
): Promise<Account> {
  return context.transaction(async (tx) => {
    const hunter = await lockHunter(tx, userId)
    if (itemId !== null) {
      const item = findCosmetic(itemId)
      if (item?.slot !== slot) throw new ApiError('not_found')
      if (!isCosmeticOwned(item, hunter, await listPurchasedIds(tx, userId))) {
        throw new ApiError('item_not_owned')
      }
    }
    return updatePublicFields(tx, userId, { equipped: { ...hunter.equipped, [slot]: itemId } })
  })
}
