import { useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'

import { usePhoneConditions } from '../phone/conditions'
import { Panel } from './Panel'
import { PANEL_COLORS, panelText } from './PanelControls'

const PHONE_WIDTH = 390
const PANEL_WIDTH = 310
const TOGGLE_HEIGHT = 28 + (initialWindowMetrics?.insets.top ?? 0)

/** Puts the panel beside the app in a wide window, and behind a strip above it in a narrow one. */
export function DevFrame({ children }: { children: ReactNode }): ReactElement {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH
  const isBackground = usePhoneConditions((state) => state.isBackground)
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  return (
    <View style={[styles.frame, isWide && styles.wideFrame]}>
      {!isWide && (
        <Pressable role="button" onPress={() => setIsPanelOpen(!isPanelOpen)} style={styles.toggle}>
          <Text style={panelText.muted}>{isPanelOpen ? 'Close dev panel' : 'Dev panel'}</Text>
        </Pressable>
      )}
      <View style={isWide ? styles.widePhone : styles.narrowPhone}>
        {children}
        {isBackground && (
          <Pressable
            role="button"
            onPress={() => usePhoneConditions.setState({ isBackground: false })}
            style={[StyleSheet.absoluteFill, styles.cover]}
          >
            <Text style={panelText.regular}>Whetstone is in the background</Text>
            <Text style={panelText.muted}>Tap to return</Text>
          </Pressable>
        )}
      </View>
      {(isWide || isPanelOpen) && (
        <View
          role="complementary"
          style={isWide ? styles.widePanel : [StyleSheet.absoluteFill, styles.narrowPanel]}
        >
          <Panel />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: PANEL_COLORS.ground },
  wideFrame: { flexDirection: 'row', justifyContent: 'center' },
  toggle: {
    height: TOGGLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  widePhone: { width: PHONE_WIDTH, overflow: 'hidden' },
  narrowPhone: { flex: 1 },
  widePanel: { width: PANEL_WIDTH },
  narrowPanel: { top: TOGGLE_HEIGHT, backgroundColor: PANEL_COLORS.ground },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: PANEL_COLORS.control,
  },
})
