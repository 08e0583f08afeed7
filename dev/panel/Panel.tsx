import type { ReactElement } from 'react'
import { Platform, ScrollView } from 'react-native'

import { useSessionStore } from '../../src/features/account/session-store'
import { usePhoneConditions } from '../phone/conditions'
import { TEST_LOGIN_NAMES, TEST_LOGINS } from '../seed/test-logins'
import { erasePhone, findTestLogin, openNextPhone, resetServer, signInAs } from './actions'
import { Mailbox } from './Mailbox'
import { requestDelivery } from './panel-api'
import { PanelButton, PanelSection } from './PanelControls'

const DELIVERIES = [
  { kind: 'partyInvite', label: 'Party invite' },
  { kind: 'directMessage', label: 'Direct message' },
  { kind: 'friendRequest', label: 'Friend request' },
  { kind: 'guildInvite', label: 'Guild invite' },
] as const

export function Panel(): ReactElement {
  const account = useSessionStore((state) => state.account)
  const { isOffline, isBackground } = usePhoneConditions()
  return (
    <ScrollView contentContainerStyle={{ gap: 14, padding: 16 }}>
      <Mailbox />
      <PanelSection title="Sign in as">
        {TEST_LOGIN_NAMES.map((name) => (
          <PanelButton
            key={name}
            label={TEST_LOGINS[name].displayName}
            detail={TEST_LOGINS[name].description}
            isSelected={name === findTestLogin(account)}
            onPress={() => signInAs(name)}
          />
        ))}
      </PanelSection>
      <PanelSection title="This phone">
        <PanelButton
          label="Airplane mode"
          isSelected={isOffline}
          onPress={() => usePhoneConditions.setState({ isOffline: !isOffline })}
        />
        <PanelButton
          label="Background"
          isSelected={isBackground}
          onPress={() => usePhoneConditions.setState({ isBackground: !isBackground })}
        />
        {Platform.OS === 'web' && (
          <PanelButton label="Open another phone" onPress={openNextPhone} />
        )}
      </PanelSection>
      {account && (
        <PanelSection title="Receive">
          {DELIVERIES.map(({ kind, label }) => (
            <PanelButton
              key={kind}
              label={label}
              onPress={() => requestDelivery(kind, account.id)}
            />
          ))}
        </PanelSection>
      )}
      <PanelSection title="Reset">
        <PanelButton label="Reseed the server" onPress={resetServer} />
        <PanelButton label="Erase this phone" onPress={erasePhone} />
      </PanelSection>
    </ScrollView>
  )
}
