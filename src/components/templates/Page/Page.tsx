import { Fragment, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../../theme'
import { AfterSlideStart } from '../../atoms'
import { useBottomInset } from '../tab-bar-geometry'
import { PageHeader, type PageHeaderProps } from './PageHeader'

const FOOTER_KEYBOARD_GAP = 8

export interface PageProps extends PageHeaderProps {
  /** Pinned under the title: a search field, chips or a notice. */
  toolbar?: ReactNode
  /** Pinned at the bottom, above the keyboard: the main buttons. Not for tab pages. */
  footer?: ReactNode
}

interface PageWithBodyProps extends PageProps {
  /** The body's first render is small, so the screen's slide can wait for it. */
  hasLightBody?: boolean
  children: ReactNode
}

function PageFooter({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset()
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - FOOTER_KEYBOARD_GAP }}>
      <View
        className="gap-2 border-t border-raised bg-page px-4 pt-2.5"
        style={{ paddingBottom: bottomInset }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}

/** The shell of every screen. Its body fills the remaining space without scrolling or gutters. */
export function Page({
  toolbar,
  footer,
  hasLightBody = false,
  children,
  ...headerProps
}: PageWithBodyProps): ReactElement {
  const { Backdrop } = useTheme()
  const insets = useSafeAreaInsets()
  const BodyGate = hasLightBody ? Fragment : AfterSlideStart
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {Backdrop && (
        <AfterSlideStart>
          <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
            <Backdrop />
          </View>
        </AfterSlideStart>
      )}
      <PageHeader {...headerProps} />
      <BodyGate>
        {toolbar ? (
          <View className={`gap-1 px-4 pb-1 ${headerProps.subtitle ? 'pt-1.5' : ''}`}>
            {toolbar}
          </View>
        ) : null}
        <View className="flex-1">{children}</View>
        {footer ? <PageFooter>{footer}</PageFooter> : null}
      </BodyGate>
    </View>
  )
}
