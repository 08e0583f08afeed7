import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import type { NotificationLink } from '../../../core/contract/notification'
import {
  clearOpenedNotification,
  useOpenedNotification,
} from '../../features/notifications/delivery'
import type { RootNavigation } from '../../navigation/routes'

function openLink(navigation: RootNavigation, { kind, targetId }: NotificationLink): void {
  if (targetId === null) navigation.navigate('Friends')
  else if (kind === 'partyInvite') navigation.navigate('PartyRoom', { partyId: targetId })
  else navigation.navigate('ChatRoom', { roomId: targetId })
}

/** Opens the screen of a tapped notification on top of the current one, so no edit is lost. */
export function NotificationRouter(): null {
  const navigation = useNavigation<RootNavigation>()
  const link = useOpenedNotification((state) => state.link)
  useEffect(() => {
    if (!link) return
    clearOpenedNotification()
    openLink(navigation, link)
  }, [link, navigation])
  return null
}
