import { getDirectRoomId } from '../core/chat/room-id'
import { sendText } from '../test/server/chat'
import { expect, test } from './support/backend'
import { getButton, getVisibleText } from './support/browser'
import { getComposer } from './support/chat'
import { setBackground, setOffline } from './support/phone'
import { getNotificationBanners, triggerPush, waitForPushToken } from './support/social'

const getTab = (page, name) => page.getByRole('tab', { name })

test('acceptance 12: a party invite in the background notifies, and a tap opens the party room', async ({
  backend,
  openPhone,
}) => {
  const [sender, invitee] = await backend.createHunters(2)
  const page = await openPhone(invitee)
  const pushToken = await waitForPushToken(backend, invitee)
  await setBackground(page, true)

  const { partyId } = await sender.call('inviteToParty', { userId: invitee.id })
  await expect
    .poll(() => backend.pushes)
    .toMatchObject([{ pushToken, notification: { targetId: partyId } }])
  await triggerPush(page, 'receive', backend.pushes[0].notification)
  await expect(getNotificationBanners(page)).toContainText(
    `${sender.displayName} invited you to a party`,
  )

  await getNotificationBanners(page).click()
  await expect(page.getByRole('heading', { name: 'Party', exact: true })).toBeVisible()
  await expect(getButton(page, 'Decline')).toBeVisible()
  await getButton(page, 'Join').click()
  await expect(getButton(page, 'Leave party')).toBeVisible()
  expect((await invitee.call('getHuntState')).party.id).toBe(partyId)
})

test('a push reaches a phone without a socket, and a tap opens the conversation', async ({
  backend,
  openPhone,
}) => {
  const [sender, recipient] = await backend.createHunters(2)
  const page = await openPhone(recipient)
  await waitForPushToken(backend, recipient)
  await setBackground(page, true)
  await setOffline(page, true)

  await sendText(await sender.connect(), getDirectRoomId(sender.id, recipient.id), 'Up for a hunt?')
  await expect.poll(() => backend.pushes).toHaveLength(1)
  await expect(getNotificationBanners(page)).toHaveCount(0)
  await triggerPush(page, 'receive', backend.pushes[0].notification)
  await setOffline(page, false)
  await getNotificationBanners(page).click()
  await expect(getComposer(page)).toBeVisible()
  await expect(getVisibleText(page, 'Up for a hunt?')).toBeVisible()
})

test('a tap that launches the app opens the friend requests', async ({ backend, openPhone }) => {
  const [sender, recipient] = await backend.createHunters(2)
  await recipient.call('setPushToken', { pushToken: 'phone' })
  await sender.call('requestFriend', { userId: recipient.id })
  await backend.settle()

  const launchedBy = JSON.stringify(backend.pushes[0].notification)
  const page = await openPhone(recipient, `/?${new URLSearchParams({ launchedBy })}`)
  await expect(getButton(page, 'Accept')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getTab(page, 'Builds')).toBeVisible()
})

test('a new hunter who opens a push is asked for their rank on Join, and can decline', async ({
  backend,
  openPhone,
}) => {
  const sender = await backend.createHunter()
  const invitee = await backend.createHunter({ hunterRank: null, platform: null })
  const page = await openPhone(invitee)
  await waitForPushToken(backend, invitee)
  await setBackground(page, true)
  await sender.call('inviteToParty', { userId: invitee.id })
  await expect(getNotificationBanners(page)).toBeVisible()

  await backend.settle()
  await setBackground(page, false)
  await triggerPush(page, 'open', backend.pushes[0].notification)
  await getButton(page, 'Join').click()
  await getButton(page.getByLabel('Before your first hunt'), 'Cancel').click()
  await getButton(page, 'Decline').click()
  await expect(getTab(page, 'Builds')).toBeVisible()
  expect((await sender.call('listInvites')).sent).toEqual([])
})

test('with permission denied there are only badges, and Settings explains why', async ({
  backend,
  openPhone,
}) => {
  const [sender, recipient] = await backend.createHunters(2)
  const page = await openPhone(recipient, '/card?notifications=denied')
  await getButton(page, 'Settings').click()
  await getButton(page, 'Allow').click()
  await expect(getVisibleText(page, 'Notifications are off')).toBeVisible()
  await getButton(page, 'Back').click()

  await setBackground(page, true)
  await sender.call('inviteToParty', { userId: recipient.id })
  await sender.call('requestFriend', { userId: recipient.id })
  await expect(getTab(page, 'Hunt')).toContainText('1')
  await expect(getTab(page, 'Card')).toContainText('1')
  await expect(getNotificationBanners(page)).toHaveCount(0)
})
