import { useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'

import { SetModalCountContext } from './ModalHost'

/**
 * While `isVisible`, screen readers skip the page and Android's back button calls `onClose`.
 * Opening or closing hides the keyboard.
 */
export function useModalBehavior(isVisible: boolean, onClose: () => void): void {
  const setModalCount = useContext(SetModalCountContext)
  const handleBackPress = useEffectEvent(() => {
    onClose()
    return true
  })

  useEffect(() => {
    if (!isVisible) return
    setModalCount((count) => count + 1)
    Keyboard.dismiss()
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
        : null
    return () => {
      setModalCount((count) => count - 1)
      subscription?.remove()
      Keyboard.dismiss()
    }
  }, [isVisible, setModalCount])
}
