import { PortalProvider } from '@gorhom/portal'
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { View } from 'react-native'

export const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {})

/** Draws sheets and dialogs above `children`. They are one array, so each needs a key. */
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
