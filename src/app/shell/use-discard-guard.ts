import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { requestConfirmation } from '../../features/feedback/confirmation'

/**
 * Asks before the screen closes while `hasChanges`. Returns a function to call after a save, which
 * lets the screen close without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation()
  const isSavedRef = useRef(false)

  async function confirmLeaving(): Promise<boolean> {
    return (
      isSavedRef.current ||
      requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
    )
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action))
  })

  return () => {
    isSavedRef.current = true
  }
}
