import type { ReactElement } from 'react'
import { Platform, ScrollView } from 'react-native'

import { useSessionStore } from '../../src/features/account/session-store'
import { usePhoneConditions } from '../phone/conditions'
import { TEST_LOGINS } from '../seed/test-logins'
import type { TestLoginName } from '../seed/test-logins'
import { erasePhone, openNextPhone, signInAs } from './actions'
import { Mailbox } from './Mailbox'
import { reseedServer } from './panel-api'
import { PanelButton, PanelSection } from './PanelControls'

export function Panel(): ReactElement {
  const account = useSessionStore((state) => state.account)
  const { isOffline, isBackground } = usePhoneConditions()
  return (
    <ScrollView contentContainerStyle={{ gap: 14, padding: 16 }}>
      <Mailbox />
      <PanelSection title="Sign in as">
        {Object.entries(TEST_LOGINS).map(([name, { displayName, description }]) => (
          <PanelButton
            key={name}
            label={displayName}
            detail={description}
            isSelected={account?.email === `${name}@example.test`}
            onPress={() => signInAs(name as TestLoginName)}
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
      <PanelSection title="Reset">
        <PanelButton label="Reseed the server" onPress={reseedServer} />
        <PanelButton label="Erase this phone" onPress={erasePhone} />
      </PanelSection>
    </ScrollView>
  )
}
