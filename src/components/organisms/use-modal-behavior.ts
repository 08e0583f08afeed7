import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'

/** While `isVisible`, Android's back button calls `onClose`. Opening or closing hides the keyboard. */
export function useModalBehavior(isVisible: boolean, onClose: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onClose()
    return true
  })

  useEffect(() => {
    if (!isVisible) return
    Keyboard.dismiss()
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
        : null
    return () => {
      subscription?.remove()
      Keyboard.dismiss()
    }
  }, [isVisible])
}
