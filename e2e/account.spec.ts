import { createBuild } from '../test/builds/loadouts'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, openTab } from './support/browser'
import { equipPiece, getBuildCard, saveNewBuild } from './support/builds'
import { setOffline } from './support/phone'

const getCodeField = (page) => page.getByRole('textbox', { name: 'Code' })

async function requestCode(page, action, email) {
  await getButton(page, action).click()
  await page.getByLabel('Email address').fill(email)
  await getButton(page, 'Email me a code').click()
}

async function signIn(page, mailbox, { email }) {
  await openTab(page, 'Card')
  await requestCode(page, 'Sign in', email)
  await getCodeField(page).fill(await mailbox.takeCode(email))
  await expect(page.getByTestId('hunter-id')).toBeVisible()
  await openTab(page, 'Builds')
}

async function signOut(page) {
  await openTab(page, 'Card')
  await getButton(page, 'Settings').click()
  await getButton(page, 'Sign out').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()
}

async function addFirstBuild(page, name) {
  await getButton(page, 'Create').click()
  await equipPiece(page, 'Head', 'Hope Mask')
  await saveNewBuild(page, name)
  await expect(getBuildCard(page, name)).toBeVisible()
}

async function listSyncedNames(hunter) {
  return (await hunter.call('pullBuilds')).builds.map(({ name }) => name)
}

test('acceptance 01: a new hunter gets a hunter ID and an empty builds list', async ({
  openPhone,
  mailbox,
}) => {
  const page = await openPhone()
  await requestCode(page, 'Sign up', ' Alma@Example.test')
  const code = await mailbox.takeCode('alma@example.test')
  await getCodeField(page).fill(`${code.slice(0, 4)} ${code.slice(4)}`)
  await page.getByLabel('Display name').fill('アルマ')
  await page.getByRole('radio', { name: 'Japan' }).click()
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click()
  await getButton(page, 'Start hunting').click()

  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
  await page.reload()
  await openTab(page, 'Card')
  await expect(page.getByTestId('hunter-id')).toHaveText(/^[A-HJ-NP-Z2-9]{8}$/)
})

test('mail that cannot be sent is reported beside the address', async ({ openPhone }) => {
  const page = await openPhone()
  await requestCode(page, 'Sign in', 'refused@example.test')
  await expect(page.getByRole('alert')).toHaveText(/couldn’t send the email/)
  await expect(page.getByLabel('Email address')).toHaveValue('refused@example.test')
})

test('a guest’s build joins the account, and another phone’s build arrives live', async ({
  backend,
  openPhone,
  mailbox,
}) => {
  const hunter = await backend.createHunter()
  const page = await openPhone()
  await getButton(page, 'Continue as guest').click()
  await addFirstBuild(page, 'Made as a guest')
  await signIn(page, mailbox, hunter)
  await expect.poll(() => listSyncedNames(hunter)).toEqual(['Made as a guest'])

  await hunter.call('pushBuilds', { builds: [createBuild({ name: 'Made elsewhere' })] })
  await expect(getBuildCard(page, 'Made elsewhere')).toBeVisible()
})

test('signing out offline keeps an unsynced build for its owner alone', async ({
  backend,
  openPhone,
  mailbox,
}) => {
  const [owner, nextHunter] = await backend.createHunters(2)
  const page = await openPhone(owner)
  await setOffline(page, true)
  await addFirstBuild(page, 'Unsynced')
  await signOut(page)
  await setOffline(page, false)
  await expect.poll(() => owner.call('getAccount').catch(({ code }) => code)).toBe('unauthorized')

  await signIn(page, mailbox, nextHunter)
  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
  await signOut(page)
  await signIn(page, mailbox, owner)
  await expect(getBuildCard(page, 'Unsynced')).toBeVisible()
  await expect.poll(() => backend.stores.builds.listAfter(owner.id, 0, 10)).toHaveLength(1)
  expect(await listSyncedNames(nextHunter)).toEqual([])
})
