import { Portal, PortalProvider } from '@gorhom/portal'
import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { View } from 'react-native'

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {})

/** Draws sheets and dialogs above `children`. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0)
  return (
    <SetModalCountContext value={setModalCount}>
      <PortalProvider>
        {/* Android has no `accessibilityViewIsModal`, so TalkBack would read the covered page. */}
        <View
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </SetModalCountContext>
  )
}

interface ModalPortalProps {
  /** False while the modal is mounted, but closing or hidden. */
  isActive: boolean
  children: ReactNode
}

/** The portal host renders its nodes as one array, so each needs a key to keep its state. */
export function ModalPortal({ isActive, children }: ModalPortalProps): ReactElement {
  const id = useId()
  const setModalCount = useContext(SetModalCountContext)
  useEffect(() => {
    if (!isActive) return
    setModalCount((count) => count + 1)
    return () => setModalCount((count) => count - 1)
  }, [isActive, setModalCount])
  return (
    <Portal>
      <Fragment key={id}>{children}</Fragment>
    </Portal>
  )
}
