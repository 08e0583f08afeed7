import { useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

export const PANEL_COLORS = {
  ground: '#14181b',
  control: '#252c31',
  text: '#e9eef1',
  muted: '#a3b0b8',
  selected: '#0f6e66',
  error: '#ffb4a8',
}

export const panelText = StyleSheet.create({
  regular: { color: PANEL_COLORS.text, fontSize: 13, fontWeight: '600' },
  muted: { color: PANEL_COLORS.muted, fontSize: 12 },
})

export function PanelSection({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={panelText.muted}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  )
}

interface PanelButtonProps {
  label: string
  /** A second line, which makes the button span the panel. */
  detail?: string
  isSelected?: boolean
  onPress: () => unknown
}

export function PanelButton({
  label,
  detail,
  isSelected,
  onPress,
}: PanelButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)

  async function handlePress(): Promise<void> {
    setIsBusy(true)
    setFailure(null)
    try {
      await onPress()
    } catch (error) {
      setFailure(String(error))
    }
    setIsBusy(false)
  }

  return (
    <Pressable
      role="button"
      disabled={isBusy}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        detail !== undefined && styles.wide,
        isSelected && styles.selected,
        isBusy && styles.busy,
      ]}
    >
      <Text style={panelText.regular}>{label}</Text>
      {detail ? (
        <Text style={[panelText.muted, isSelected && styles.selectedDetail]}>{detail}</Text>
      ) : null}
      {failure ? <Text style={styles.failure}>{failure}</Text> : null}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    backgroundColor: PANEL_COLORS.control,
  },
  wide: { width: '100%' },
  selected: { backgroundColor: PANEL_COLORS.selected },
  selectedDetail: { color: PANEL_COLORS.text },
  busy: { opacity: 0.6 },
  failure: { color: PANEL_COLORS.error, fontSize: 12 },
})
