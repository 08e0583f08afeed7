import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'
import validateNotification from '@notifee/react-native/dist/validators/validateNotification'
import { Platform } from 'react-native'

import { createNotifeeNotifier } from '../notifee-notifier'

const LINK = { id: 'invite', kind: 'friendRequest', targetId: null, recipientId: 'user' }

/** What Notifee's own validator, which its Jest mock omits, passes to the native module. */
async function displayNotification(body = '') {
  await createNotifeeNotifier().display({ ...LINK, title: 'Friend request', body })
  return validateNotification(notifee.displayNotification.mock.lastCall[0])
}

describe('the Notifee adapter', () => {
  beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null))

  it('keeps markup in a hunter’s text from being rendered', async () => {
    const { body } = await displayNotification('<b>HR</b> 5 & up')
    expect(body).toBe(
      Platform.select({ android: '&lt;b&gt;HR&lt;/b&gt; 5 &amp; up', ios: '<b>HR</b> 5 & up' }),
    )
  })

  it('reports a press and ignores a dismissal', async () => {
    const notification = await displayNotification()
    const listener = jest.fn()
    createNotifeeNotifier().onOpen(listener)
    const [handleEvent] = notifee.onForegroundEvent.mock.lastCall
    for (const type of [EventType.DISMISSED, EventType.PRESS])
      handleEvent({ type, detail: { notification } })
    expect(listener.mock.calls).toEqual([[LINK]])
  })

  it('holds a background press until the app listens', async () => {
    const notification = await displayNotification()
    const notifier = createNotifeeNotifier()
    await notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: { notification },
    })
    expect(await new Promise((resolve) => notifier.onOpen(resolve))).toEqual(LINK)
  })

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await displayNotification() })
    expect(await new Promise((resolve) => createNotifeeNotifier().onOpen(resolve))).toEqual(LINK)
  })

  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('reads the status %s as permission %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    })
    expect(await createNotifeeNotifier().hasPermission()).toBe(expected)
  })
})
