import { Portal } from '@gorhom/portal'
import { useIsFocused } from '@react-navigation/native'
import { useId, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '../../atoms'
import { Scrim } from '../Scrim'
import { useModalBehavior } from '../use-modal-behavior'

interface DialogProps {
  isVisible: boolean
  onClose: () => void
  title: string
  message?: string
  /** Rendered through a portal one commit late, so a text input's state must live in a child. */
  children: ReactNode
}

function DialogCard({
  onClose,
  title,
  message,
  children,
  isActive,
}: DialogProps & { isActive: boolean }): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => state.height)
  return (
    <View
      accessibilityViewIsModal={isActive}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 items-center justify-center px-5 ${isActive ? '' : 'hidden'}`}
      style={{
        paddingTop: insets.top + 16,
        paddingBottom: Math.max(keyboardHeight, insets.bottom) + 16,
      }}
    >
      <Scrim onPress={onClose} />
      <View
        role="dialog"
        aria-label={title}
        className="w-full max-w-96 shrink rounded-card border border-border bg-surface"
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
          <View className="gap-1.5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  )
}

function OpenDialog(props: DialogProps): ReactElement {
  const id = useId()
  // Under a screen that a link opened, the dialog hides but keeps what was typed in it.
  const isActive = useIsFocused()
  useModalBehavior(isActive, props.onClose)
  return (
    <Portal>
      <DialogCard key={id} {...props} isActive={isActive} />
    </Portal>
  )
}

export function Dialog(props: DialogProps): ReactElement | null {
  return props.isVisible ? <OpenDialog {...props} /> : null
}
