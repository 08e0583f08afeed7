import { applyAccount } from '../account/session-store'
import { setApiQueryData, useApiMutation, useApiQuery } from '../connection'
import { playSuccessHaptic } from './haptics'

/** Purchase events and reconnections keep the list fresh. */
export function usePurchasedIds(): ReturnType<typeof useApiQuery<'listPurchases'>> {
  return useApiQuery('listPurchases', {}, { staleTime: Infinity })
}

/** Shows no toast: the caller puts a refusal beside its button. */
export function useBuyCosmetic(): ReturnType<typeof useApiMutation<'buyCosmetic'>> {
  return useApiMutation('buyCosmetic', {
    onSuccess(account, { itemId }) {
      applyAccount(account)
      setApiQueryData(
        'listPurchases',
        {},
        (itemIds) => itemIds && [...new Set([...itemIds, itemId])],
      )
      playSuccessHaptic()
    },
    onError: undefined,
  })
}

export function useEquipCosmetic(): ReturnType<typeof useApiMutation<'equipCosmetic'>> {
  return useApiMutation('equipCosmetic', { onSuccess: applyAccount })
}
