import { EventEmitter } from 'node:events'
import { setImmediate as flushTasks } from 'node:timers/promises'

import { getDirectRoomId } from '../../../../core/chat/room-id'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { useSessionStore } from '../../account/session-store'
import { useConnectionStore } from '../../connection'
import { dispatchServerEvent } from '../../connection/server-events'
import { useToastStore } from '../../feedback/toasts'
import { clearOpenedNotification, useOpenedNotificationStore } from '../delivery'
import {
  getPermissionStatus,
  requestPermissionOnce,
  setKindEnabled,
  useNotificationSettingsStore,
} from '../settings-store'
import { startNotifications } from '../start-notifications'

const USER_ID = '00000000-0000-4000-8000-000000000001'
const PEER_ID = '00000000-0000-4000-8000-000000000002'
const INVITE = {
  id: 'invite',
  kind: 'partyInvite',
  title: 'Invited',
  body: '',
  targetId: 'party',
  recipientId: USER_ID,
}

describe('notifications', () => {
  let phone, events, notifier, api, stopNotifications

  const subscribeTo = (name) => (listener) => {
    events.on(name, listener)
    return () => events.off(name, listener)
  }
  const receiveFromSocket = (data) => dispatchServerEvent({ event: 'notification', data })
  const listSentTokens = () => api.request.mock.calls.map(([, input]) => input.pushToken)

  async function startApp(phoneState = {}, serviceOverrides = {}) {
    stopNotifications?.()
    Object.assign(phone, phoneState)
    registerServices({
      api,
      notifier,
      keyValueStore: phone.keyValueStore,
      isPhysicalDevice: true,
      appState: { isForeground: () => phone.isForeground, subscribe: subscribeTo('foreground') },
      push: {
        register: async () => 'token',
        onReceive: subscribeTo('push'),
        onOpen: subscribeTo('pushOpen'),
      },
      ...serviceOverrides,
    })
    stopNotifications = await startNotifications()
    await flushTasks()
  }

  beforeEach(() => {
    phone = { isForeground: false, hasPermission: true, keyValueStore: createMemoryKeyValueStore() }
    events = new EventEmitter()
    api = { request: jest.fn(async () => {}) }
    notifier = {
      hasPermission: async () => phone.hasPermission,
      requestPermission: jest.fn(async () => {}),
      display: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      onOpen: subscribeTo('trayOpen'),
    }
    useSessionStore.setState({ status: 'signedIn', account: { id: USER_ID }, token: 'session' })
    useConnectionStore.setState({ status: 'online' })
    useToastStore.setState({ toasts: [] })
    clearOpenedNotification()
  })
  afterEach(() => stopNotifications())

  describe('display', () => {
    it('shows a notification once when both the socket and a push deliver it', async () => {
      await startApp()
      receiveFromSocket(INVITE)
      events.emit('push', INVITE)
      expect(notifier.display.mock.calls).toEqual([[INVITE]])
    })

    it('does not show it again when its push arrives after a restart', async () => {
      await startApp()
      receiveFromSocket(INVITE)
      await startApp()
      events.emit('push', INVITE)
      expect(notifier.display).toHaveBeenCalledTimes(1)
    })

    it('works without a push service', async () => {
      await startApp({}, { push: undefined })
      receiveFromSocket(INVITE)
      expect(notifier.display).toHaveBeenCalledTimes(1)
    })

    it('uses a toast, and not the tray, for a party invite while the app is in front', async () => {
      await startApp({ isForeground: true })
      receiveFromSocket(INVITE)
      expect(notifier.display).not.toHaveBeenCalled()
      expect(useToastStore.getState().toasts).toMatchObject([{ message: 'Invited' }])
    })

    it('omits only the kind that is switched off, also after a restart', async () => {
      await startApp()
      await setKindEnabled('partyInvite', false)
      await startApp()
      const message = { ...INVITE, id: 'message', kind: 'directMessage' }
      for (const notification of [INVITE, message]) receiveFromSocket(notification)
      expect(notifier.display.mock.calls).toEqual([[message]])
    })

    it('ignores a push for a hunter who used this phone earlier', async () => {
      await startApp()
      events.emit('push', { ...INVITE, recipientId: PEER_ID })
      expect(notifier.display).not.toHaveBeenCalled()
    })

    it('empties the tray on sign-out', async () => {
      await startApp()
      useSessionStore.setState({ status: 'guest', account: null, token: null })
      expect(notifier.dismissAll).toHaveBeenCalledTimes(1)
    })
  })

  describe('taps', () => {
    it.each(['trayOpen', 'pushOpen'])('holds the link from %s for the navigator', async (name) => {
      await startApp()
      events.emit(name, INVITE)
      expect(useOpenedNotificationStore.getState().link).toEqual(INVITE)
    })

    it('opens a tap once when the system reports it twice', async () => {
      await startApp()
      events.emit('trayOpen', INVITE)
      clearOpenedNotification()
      events.emit('trayOpen', INVITE)
      expect(useOpenedNotificationStore.getState().link).toBeNull()
    })
  })

  describe('permission', () => {
    it('is first requested by the hunter’s own direct message', async () => {
      await startApp({ isForeground: true, hasPermission: false })
      const roomId = getDirectRoomId(USER_ID, PEER_ID)
      dispatchServerEvent({ event: 'message', data: { roomId: 'world', sender: { id: USER_ID } } })
      dispatchServerEvent({ event: 'message', data: { roomId, sender: { id: PEER_ID } } })
      expect(notifier.requestPermission).not.toHaveBeenCalled()
      dispatchServerEvent({ event: 'message', data: { roomId, sender: { id: USER_ID } } })
      expect(notifier.requestPermission).toHaveBeenCalledTimes(1)
    })

    it('is not requested again after a denial and a restart', async () => {
      await startApp({ isForeground: true, hasPermission: false })
      await requestPermissionOnce()
      await startApp()
      await requestPermissionOnce()
      expect(notifier.requestPermission).toHaveBeenCalledTimes(1)
      expect(getPermissionStatus(useNotificationSettingsStore.getState())).toBe('denied')
    })
  })

  describe('push registration', () => {
    it('withdraws the token when permission was revoked in the system’s settings', async () => {
      await startApp()
      phone.hasPermission = false
      events.emit('foreground', true)
      await flushTasks()
      expect(listSentTokens()).toEqual(['token', null])
    })

    it('is skipped on a simulator', async () => {
      await startApp({}, { isPhysicalDevice: false })
      expect(listSentTokens()).toEqual([])
    })
  })
})
