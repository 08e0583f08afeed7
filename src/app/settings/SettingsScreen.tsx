import Constants from 'expo-constants'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Gavel from 'lucide-react-native/icons/gavel'
import Heart from 'lucide-react-native/icons/heart'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import Palette from 'lucide-react-native/icons/palette'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShieldBan from 'lucide-react-native/icons/shield-ban'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DATA_VERSION, NON_AFFILIATION_NOTICE } from '../../../core/catalog'
import { BrandMark } from '../../components/art'
import { Icon, Text } from '../../components/atoms'
import { Row, RowGroup } from '../../components/molecules'
import { ScrollPage } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import { signOut } from '../../features/account/sign-out'
import { showErrorToast } from '../../features/connection'
import { requestConfirmation } from '../../features/feedback/confirmation'
import { COLOR_MODE_LABELS, useAppearanceStore } from '../../features/settings/appearance-store'
import { getCommunityUrl, openLink } from '../../features/settings/links'
import type { ScreenProps } from '../../navigation/routes'
import { HunterAvatar } from '../card/HunterAvatar'
import { NotificationSettings } from '../social/NotificationSettings'
import { ExportDataRow } from './ExportDataRow'

function VersionFooter(): ReactElement {
  return (
    <View className="items-center gap-1.5 px-4 pt-2">
      <BrandMark size={40} />
      <Text variant="caption" weight="semibold" tone="muted" className="text-center">
        Whetstone {Constants.expoConfig?.version} · Game data {DATA_VERSION}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {NON_AFFILIATION_NOTICE}
      </Text>
    </View>
  )
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const account = useSessionStore((state) => state.account)
  const colorMode = useAppearanceStore((state) => state.colorMode)
  const communityUrl = getCommunityUrl()

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your builds and your card come back when you sign in again.',
      confirmLabel: 'Sign out',
    })
    if (!isConfirmed) return
    await signOut()
    navigation.popTo('Tabs')
  }

  return (
    <ScrollPage title="Settings">
      <RowGroup>
        {account ? (
          <Row
            leading={<HunterAvatar hunter={account} />}
            title={account.displayName}
            subtitle={account.email}
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <Row
            icon={LogIn}
            title="Sign in"
            subtitle="Back up your builds and meet other hunters"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        )}
      </RowGroup>
      {account?.bannedAt === null && <NotificationSettings />}
      <RowGroup>
        <Row
          icon={Palette}
          title="Appearance"
          subtitle={COLOR_MODE_LABELS[colorMode]}
          onPress={() => navigation.navigate('Appearance')}
        />
        {account?.bannedAt === null && (
          <Row
            icon={ShieldBan}
            title="Blocked hunters"
            onPress={() => navigation.navigate('BlockedHunters')}
          />
        )}
        {account?.role === 'mod' && (
          <Row
            icon={Gavel}
            title="Moderation queue"
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        )}
        {account && <ExportDataRow />}
      </RowGroup>
      <RowGroup>
        {communityUrl ? (
          <Row
            icon={LifeBuoy}
            title="Community server"
            subtitle="Get support and shape the roadmap"
            trailing={<Icon source={ExternalLink} size={16} tone="muted" />}
            onPress={() => openLink(communityUrl)}
          />
        ) : null}
        <Row
          icon={ScrollText}
          title="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Row icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <Row icon={Heart} title="Credits" onPress={() => navigation.navigate('Credits')} />
      </RowGroup>
      {account && (
        <RowGroup>
          <Row
            icon={LogOut}
            title="Sign out"
            isDestructive
            trailing={null}
            onPress={() => void confirmSignOut().catch(showErrorToast)}
          />
          <Row
            icon={UserX}
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
      <VersionFooter />
    </ScrollPage>
  )
}
