import { createParty } from '../../test/server/parties'
import { createGuild, makeFriends } from '../../test/server/social'
import { expect, test } from '../support/backend'
import { getButton, getVisibleText, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { setOffline } from '../support/phone'
import { openCardLink, searchHunters } from '../support/social'

const LONGEST_NAME = 'W'.repeat(20)
const LONGEST_GUILD = { name: 'W'.repeat(24), tag: 'WWWWW' }

async function createHunters(backend) {
  const createHunter = (displayName, mainWeapon, hunterRank, equipped = {}, discordName = null) =>
    backend.createHunter({
      displayName,
      mainWeapon,
      hunterRank,
      discordName,
      equipped: { theme: null, effect: null, halo: null, banner: null, ...equipped },
    })
  const hunters = {
    kestrel: await createHunter('Kestrel', 'great-sword', 74, { halo: 'guild-laurel' }, 'kestrel'),
    osprey: await createHunter('Osprey', 'hammer', 88, {
      theme: 'blossom-festival',
      halo: 'gold-crown',
      banner: 'moonlit-flight',
    }),
    heron: await createHunter('Heron', 'lance', 66, { halo: 'palico-ears', banner: 'paw-prints' }),
    wren: await createHunter('Wren', 'dual-blades', 52),
    finch: await createHunter('Finch', 'bow', 31, {}, 'night.owl'),
    longNamed: await createHunter(
      LONGEST_NAME,
      'insect-glaive',
      999,
      { banner: 'elders-gaze' },
      'night.owl',
    ),
  }
  await Promise.all([hunters.osprey.connect(), hunters.heron.connect()])
  return hunters
}

test('friends', async ({ backend, openPhone }) => {
  const { kestrel, osprey, heron, wren, finch, longNamed } = await createHunters(backend)
  const page = await openPhone(kestrel)
  await openCardLink(page, 'Friends')
  await expect(getVisibleText(page, 'No friends yet')).toBeVisible()
  await captureScreen(page, 'social-friends-empty')

  await makeFriends(kestrel, [osprey, heron, longNamed])
  await wren.call('requestFriend', { userId: kestrel.id })
  await searchHunters(page, '@Night.Owl')
  await expect(getButton(page, 'Add Finch')).toBeVisible()
  await captureScreen(page, 'social-friends-search')
  await searchHunters(page, 'nobody')
  await expect(getVisibleText(page, 'No hunter found')).toBeVisible()
  await captureScreen(page, 'social-friends-no-match')

  await kestrel.call('requestFriend', { userId: finch.id })
  await getButton(page, 'Clear search').click()
  await expect(getVisibleText(page, 'Sent requests')).toBeVisible()
  await captureScreen(page, 'social-friends')
  await getButton(page, 'Options for Osprey').click()
  await captureScreen(page, 'social-friends-menu')
})

test('friends and guild while offline', async ({ backend, openPhone }) => {
  const { kestrel, osprey, heron } = await createHunters(backend)
  await makeFriends(kestrel, [osprey, heron])
  await createGuild([osprey, kestrel])
  const page = await openPhone(kestrel, '/card')
  for (const text of ['2 friends', '2 members'])
    await expect(getVisibleText(page, text)).toBeVisible()
  await setOffline(page, true)
  for (const title of ['Friends', 'Guild']) {
    await openCardLink(page, title)
    await expect(getButton(page, 'Message Osprey')).toBeVisible()
    await captureScreen(page, `social-${title.toLowerCase()}-offline`)
    await getButton(page, 'Back').click()
  }
})

test('guild', async ({ backend, openPhone }) => {
  const { kestrel, osprey, heron, wren, finch, longNamed } = await createHunters(backend)
  const guildId = await createGuild([kestrel, osprey, heron, longNamed])
  await kestrel.call('setGuildRole', { guildId, userId: osprey.id, role: 'officer' })
  await makeFriends(kestrel, [wren, finch])
  await kestrel.call('inviteToGuild', { guildId, userId: wren.id })
  const page = await openPhone(kestrel)
  await openCardLink(page, 'Guild')
  await expect(getVisibleText(page, '4 of 50 hunters')).toBeVisible()
  await captureScreen(page, 'social-guild')
  await getButton(page, 'Options for Heron').click()
  await captureScreen(page, 'social-guild-member-menu')
  await getButton(page.getByRole('dialog'), 'Close').click()
  await getButton(page, 'Invite hunters').click()
  await expect(getButton(page, 'Invite Finch')).toBeVisible()
  await captureScreen(page, 'social-guild-invite')
})

test('joining or starting a guild', async ({ backend, openPhone }) => {
  const { kestrel, osprey, longNamed } = await createHunters(backend)
  const page = await openPhone(kestrel)
  await openCardLink(page, 'Guild')
  await expect(getVisibleText(page, 'No guild yet')).toBeVisible()
  await captureScreen(page, 'social-guild-empty')

  for (const [owner, fields] of [
    [longNamed, LONGEST_GUILD],
    [osprey, { name: 'Night Shift', tag: 'OWL' }],
  ]) {
    const guildId = await createGuild([owner], fields)
    await owner.call('inviteToGuild', { guildId, userId: kestrel.id })
  }
  await expect(getButton(page, 'Join')).toHaveCount(2)
  await captureScreen(page, 'social-guild-invites')

  await getButton(page, 'Start a guild').click()
  await page.getByRole('textbox', { name: 'Guild name' }).fill('Scarlet Wing')
  await page.getByRole('textbox', { name: 'Tag' }).fill('owl')
  await getButton(page, 'Create guild').click()
  await expect(getVisibleText(page, 'Another guild has that tag')).toBeVisible()
  await captureScreen(page, 'social-guild-create')
})

test('party invites', async ({ backend, openPhone }) => {
  const { kestrel, osprey, heron, wren, finch, longNamed } = await createHunters(backend)
  const party = await createParty([osprey, heron])
  for (const sender of [longNamed, osprey])
    await sender.call('inviteToParty', { userId: kestrel.id })
  const page = await openPhone(kestrel)
  await openTab(page, 'Hunt')
  await expect(getVisibleText(page, 'Invite from Osprey')).toBeVisible()
  await captureScreen(page, 'social-party-invites')
  await getVisibleText(page, 'Invite from Osprey').click()
  await expect(getButton(page, 'Decline')).toBeVisible()
  await captureScreen(page, 'social-party-invite')
  for (const hunter of [wren, finch]) await hunter.call('joinPost', { id: party.post.id })
  await expect(getVisibleText(page, 'This party filled up')).toBeVisible({ timeout: 15_000 })
  await captureScreen(page, 'social-party-invite-full')
})

test('guild card actions', async ({ backend, openPhone }) => {
  const { kestrel, osprey } = await createHunters(backend)
  await createGuild([kestrel])
  const page = await openPhone(kestrel, `/hunter/${osprey.hunterId}`)
  await expect(getButton(page, 'Guild invite')).toBeVisible()
  await captureScreen(page, 'social-card-actions')
  await kestrel.call('blockHunter', { userId: osprey.id })
  await expect(getButton(page, 'Unblock')).toBeVisible()
  await captureScreen(page, 'social-card-blocked')
})

test('notification settings and blocked hunters', async ({ backend, openPhone }) => {
  const { kestrel, finch, longNamed } = await createHunters(backend)
  const page = await openPhone(kestrel, '/card?notifications=denied')
  await getButton(page, 'Settings').click()
  await captureScreen(page, 'social-notifications-undetermined')
  await getButton(page, 'Allow').click()
  await captureScreen(page, 'social-notifications-denied')

  await setOffline(page, true)
  await getButton(page, 'Blocked hunters').click()
  await expect(page.getByText('No connection')).toBeVisible()
  await captureScreen(page, 'social-blocked-offline')
  await setOffline(page, false)
  await expect(getVisibleText(page, 'You haven’t blocked anyone')).toBeVisible()
  await captureScreen(page, 'social-blocked-empty')
  for (const { id } of [finch, longNamed]) await kestrel.call('blockHunter', { userId: id })
  await expect(getButton(page, `Unblock ${LONGEST_NAME}`)).toBeVisible()
  await captureScreen(page, 'social-blocked')
})
