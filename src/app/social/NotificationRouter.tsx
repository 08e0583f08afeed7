import { StackActions, useNavigation } from '@react-navigation/native'
import { dequal } from 'dequal'
import { useEffect } from 'react'

import type { NotificationLink } from '../../../core/contract/notification'
import {
  clearOpenedNotification,
  useOpenedNotificationStore,
} from '../../features/notifications/delivery'
import type { RootNavigation, RootRoutes } from '../../navigation/routes'

type Destination<Name extends keyof RootRoutes = keyof RootRoutes> = Name extends unknown
  ? { name: Name; params: RootRoutes[Name] }
  : never

function getDestination({ kind, targetId }: NotificationLink): Destination {
  if (targetId === null) return { name: 'Friends', params: undefined }
  return kind === 'partyInvite'
    ? { name: 'PartyRoom', params: { partyId: targetId } }
    : { name: 'ChatRoom', params: { roomId: targetId } }
}

/** Opens the screen of a tapped notification on top of the current one, so no edit is lost. */
export function NotificationRouter(): null {
  const navigation = useNavigation<RootNavigation>()
  const link = useOpenedNotificationStore((state) => state.link)
  useEffect(() => {
    if (!link) return
    clearOpenedNotification()
    const { name, params } = getDestination(link)
    // Outside a screen, the state is undefined until the first navigation.
    const currentRoute = navigation.getState()?.routes.at(-1)
    if (currentRoute?.name === name && dequal(currentRoute.params, params)) return
    navigation.dispatch(StackActions.push(name, params))
  }, [link, navigation])
  return null
}
