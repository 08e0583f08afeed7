import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Toast } from '../../components/organisms'
import { useTabBarClearance } from '../../components/templates'
import { dismissToast, useToastStore } from '../../features/feedback/toasts'

/** A third would cover a dialog's buttons on a small phone. */
const MAX_VISIBLE_TOASTS = 2

export function ToastHost(): ReactElement {
  const toasts = useToastStore((state) => state.toasts)
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  const bottom = useTabBarClearance() + keyboardHeight
  return (
    <View className="absolute inset-x-4 gap-2" style={{ bottom }}>
      {toasts.slice(-MAX_VISIBLE_TOASTS).map(({ id, ...toast }) => (
        <Toast key={id} {...toast} onDismiss={() => dismissToast(id)} />
      ))}
    </View>
  )
}
