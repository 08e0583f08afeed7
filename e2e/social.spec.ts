import { acceptInvite, createGuild, makeFriends } from '../test/server/social'
import { expect, test } from './support/backend'
import { getButton, getVisibleText } from './support/browser'
import { sendMessage } from './support/chat'
import { setOffline } from './support/phone'
import { chooseMenuItem, openCardLink, searchHunters } from './support/social'

const getHunterRow = (page, text) => page.getByRole('button', { name: new RegExp(`^${text} ·`) })

test('a hunter finds, adds and removes a friend', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter()
  const wren = await backend.createHunter({ displayName: 'Wren', discordName: 'wren' })
  const sameNameHunter = await backend.createHunter({ discordName: 'wren' })
  const page = await openPhone(hunter)
  await openCardLink(page, 'Friends')

  await searchHunters(page, ' @WREN ')
  for (const { hunterId } of [wren, sameNameHunter])
    await expect(getVisibleText(page, hunterId)).toBeVisible()
  await getButton(page, 'Add Wren').click()
  await expect(getButton(page, 'Cancel request to Wren')).toBeVisible()
  await acceptInvite(wren, 'friend')
  await getButton(page, 'Clear search').click()

  await chooseMenuItem(page, 'Wren', 'Remove friend')
  await getButton(page, 'Remove').click()
  await expect(getVisibleText(page, 'No friends yet')).toBeVisible()
  expect(await wren.call('listFriends')).toEqual([])
})

for (const title of ['Friends', 'Guild']) {
  test(`${title} shows presence only while connected`, async ({ backend, openPhone }) => {
    const [hunter, friend] = await backend.createHunters(2)
    await makeFriends(hunter, [friend])
    await createGuild([hunter, friend])
    await friend.connect()
    const page = await openPhone(hunter)
    await openCardLink(page, title)
    const presenceLabels = page
      .getByRole('button', { name: new RegExp(`^${friend.displayName} .* Online$`) })
      .or(getVisibleText(page, /^\d of \d online$/))
    await expect(presenceLabels).toHaveCount(2)

    await setOffline(page, true)
    await expect(presenceLabels).toHaveCount(0)
    await setOffline(page, false)
    await expect(presenceLabels).toHaveCount(2)
  })
}

test('a hunter invites from the friends list, then from the party room', async ({
  backend,
  openPhone,
}) => {
  const [hunter, first, second] = await backend.createHunters(3)
  await makeFriends(hunter, [first, second])
  const page = await openPhone(hunter)
  await openCardLink(page, 'Friends')

  await chooseMenuItem(page, first.displayName, 'Invite to party')
  await getButton(page, 'Invite a friend').first().click()
  await getButton(page, `Invite ${second.displayName}`).click()
  await expect(page.getByRole('button', { name: 'Cancel invite' })).toHaveCount(2)
  for (const friend of [first, second]) await acceptInvite(friend, 'party')
  await expect(getVisibleText(page, 'No friends to invite')).toBeVisible()
  expect((await hunter.call('getHuntState')).party.members).toHaveLength(3)
})

test('an owner creates a guild, recruits, promotes and transfers it', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createHunter({ displayName: 'Kestrel' })
  const wren = await backend.createHunter({ displayName: 'Wren' })
  const page = await openPhone(owner)
  await openCardLink(page, 'Guild')
  await getButton(page, 'Start a guild').click()
  await page.getByRole('textbox', { name: 'Guild name' }).fill('Dune Runners')
  await page.getByRole('textbox', { name: 'Tag' }).fill('dune')
  await getButton(page, 'Create guild').click()

  await getButton(page, 'Invite hunters').click()
  await searchHunters(page, wren.hunterId.toLowerCase())
  await getButton(page, 'Invite Wren').click()
  await expect(page.getByRole('button', { name: 'Cancel invite' })).toBeVisible()
  await getButton(page.getByRole('dialog'), 'Close').click()
  await acceptInvite(wren, 'guild')

  await chooseMenuItem(page, 'Wren', 'Promote to officer')
  await expect(getHunterRow(page, 'Wren · Officer')).toBeVisible()
  await chooseMenuItem(page, 'Wren', 'Transfer ownership')
  await getButton(page, 'Transfer').click()
  await expect(getHunterRow(page, 'Wren · Owner')).toBeVisible()
  await expect(getHunterRow(page, 'Kestrel · Officer')).toBeVisible()
})

test('an invitee joins a guild, chats in it and leaves', async ({ backend, openPhone }) => {
  const [owner, hunter] = await backend.createHunters(2)
  await owner.call('inviteToGuild', { guildId: await createGuild([owner]), userId: hunter.id })
  const ownerSocket = await owner.connect()
  const page = await openPhone(hunter)
  await openCardLink(page, 'Guild')
  await getButton(page, 'Join').click()

  await getButton(page, 'Guild chat').click()
  await sendMessage(page, 'Glad to be here')
  await ownerSocket.waitFor('message', ({ body }) => body === 'Glad to be here')
  await getButton(page, 'Back').click()

  await chooseMenuItem(page, 'Dune Runners', 'Leave guild')
  await getButton(page, 'Leave').click()
  await expect(getVisibleText(page, 'No guild yet')).toBeVisible()
})

test('a hunter blocks from a guild card and unblocks in Settings', async ({
  backend,
  openPhone,
}) => {
  const [hunter, other] = await backend.createHunters(2)
  const page = await openPhone(hunter, '/card')
  await other.call('requestFriend', { userId: hunter.id })
  await openCardLink(page, 'Friends')
  await getHunterRow(page, other.displayName).click()
  await getButton(page, 'Block').click()
  await getButton(page.getByLabel(`Block ${other.displayName}?`), 'Block').click()
  await expect(getButton(page, 'Unblock')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, 'No friends yet')).toBeVisible()

  await getButton(page, 'Back').click()
  await getButton(page, 'Settings').click()
  await getButton(page, 'Blocked hunters').click()
  await getButton(page, `Unblock ${other.displayName}`).click()
  await expect(getVisibleText(page, 'You haven’t blocked anyone')).toBeVisible()
})
