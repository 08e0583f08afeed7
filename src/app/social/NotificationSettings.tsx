import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Swords from 'lucide-react-native/icons/swords'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactElement } from 'react'

import { NOTIFICATION_KIND_NAMES, NOTIFICATION_KINDS } from '../../../core/contract/notification'
import { Notice, RowGroup, Section, ToggleRow } from '../../components/molecules'
import { showErrorToast } from '../../features/connection'
import {
  getPermissionStatus,
  openSystemSettings,
  requestPermissionOnce,
  setKindEnabled,
  useNotificationSettingsStore,
} from '../../features/notifications/settings-store'

const KIND_ICONS = { partyInvite: Swords, directMessage: MessageCircle, friendRequest: UserPlus }

function PermissionBanner(): ReactElement | null {
  const status = useNotificationSettingsStore(getPermissionStatus)
  if (status === 'granted') return null
  return status === 'denied' ? (
    <Notice
      tone="highlight"
      icon={BellOff}
      message="Notifications are off, so you only get badges in the app. Allow them for Whetstone in your phone’s settings."
      action={{ label: 'Open', onPress: () => void openSystemSettings().catch(showErrorToast) }}
    />
  ) : (
    <Notice
      icon={Bell}
      message="Allow notifications to hear about invites and messages while you hunt."
      action={{ label: 'Allow', onPress: () => void requestPermissionOnce().catch(showErrorToast) }}
    />
  )
}

export function NotificationSettings(): ReactElement {
  const mutedKinds = useNotificationSettingsStore((state) => state.mutedKinds)
  return (
    <Section title="Notifications" detail="On this phone">
      <PermissionBanner />
      <RowGroup>
        {NOTIFICATION_KINDS.map((kind) => (
          <ToggleRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={NOTIFICATION_KIND_NAMES[kind]}
            isChecked={!mutedKinds.includes(kind)}
            onChange={(isEnabled) => void setKindEnabled(kind, isEnabled).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
