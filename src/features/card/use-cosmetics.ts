import { applyAccount } from '../account/session-store'
import { setApiQueryData, useApiMutation, useApiQuery } from '../connection'
import { playSuccessHaptic } from '../feedback/haptics'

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

/** Requests share a scope and so run in order: the last tap wins. */
export function useEquipCosmetic(): ReturnType<typeof useApiMutation<'equipCosmetic'>> {
  return useApiMutation('equipCosmetic', {
    scope: { id: 'equipCosmetic' },
    onSuccess: applyAccount,
  })
}
