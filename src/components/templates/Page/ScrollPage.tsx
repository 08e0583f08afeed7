import type { ReactElement, ReactNode } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { Page, type PageProps } from './Page'
import { useContentPadding } from './page-layout'

/** Room under a focused field for its error text and the footer. */
const FOCUSED_FIELD_CLEARANCE = 120

/** A scrolling column of blocks, 16 apart, that keeps the focused field above the keyboard. */
export function ScrollPage({
  children,
  onScroll,
  ...pageProps
}: PageProps & Pick<ScrollViewProps, 'onScroll'> & { children: ReactNode }): ReactElement {
  const contentPadding = useContentPadding(Boolean(pageProps.footer))
  return (
    <Page {...pageProps}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
      >
        <View className="gap-4" style={contentPadding}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Page>
  )
}
