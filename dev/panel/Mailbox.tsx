import { setStringAsync } from 'expo-clipboard'
import { useEffect, useState, type ReactElement } from 'react'
import { Text } from 'react-native'

import { fetchMailedCodes, type MailedCode } from './panel-api'
import { PanelButton, PanelSection, panelText } from './PanelControls'

const POLL_INTERVAL_MS = 1_000

export function Mailbox(): ReactElement {
  const [codes, setCodes] = useState<MailedCode[] | null>([])

  useEffect(() => {
    const refresh = (): void => void fetchMailedCodes().then(setCodes, () => setCodes(null))
    const timer = setInterval(refresh, POLL_INTERVAL_MS)
    refresh()
    return () => clearInterval(timer)
  }, [])

  return (
    <PanelSection title="Mailed codes, newest first (tap to copy)">
      {codes?.map(({ email, code }) => (
        <PanelButton key={code} label={code} detail={email} onPress={() => setStringAsync(code)} />
      ))}
      {!codes?.length && (
        <Text style={panelText.regular}>{codes ? 'No mail yet' : 'The server is not running'}</Text>
      )}
    </PanelSection>
  )
}
