import { ENDGAME_BUILD_CODE } from '../test/fixtures/endgame-build'
import { createParty } from '../test/server/parties'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, goBack, readClipboard } from './support/browser'
import { createEquipped, openFromCard, pressRow } from './support/card'
import { getHeading } from './support/compendium'
import { getSetCard } from './support/optimizer'
import { setOffline } from './support/phone'

test('Builds leads to the talisman box, and through the optimizer to a new build', async ({
  page,
}) => {
  await page.goto('/')
  await pressRow(page, 'Talismans')
  await expect(getHeading(page, 'Talisman box')).toBeVisible()
  await goBack(page)

  await pressRow(page, 'Optimizer')
  await getButton(page, 'Add Agitator').click()
  await getSetCard(page, 1).click()

  await expect(page.getByTestId('skill-totals')).toContainText('Agitator')
})

test('the optimizer and the weapon picker start from the main weapon', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter({ mainWeapon: 'bow' }))
  await getButton(page, 'Create').click()

  await getButton(page, 'Optimize').click()
  await expect(getButton(page, 'Weapon: Bow')).toBeVisible()
  await goBack(page)

  await pressRow(page, 'Weapon')
  await expect(getButton(page, 'Type: Bow')).toBeVisible()
})

test('the shop lists its items offline, before any purchases were read', async ({
  backend,
  openPhone,
}) => {
  const hunter = await backend.createHunter({ equipped: createEquipped('scarlet-forest') })
  const page = await openPhone(hunter)
  await setOffline(page, true)

  await openFromCard(page, 'Shop')

  await expect(getVisibleText(page, 'Couldn’t check which items you bought.')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Windward Plains.*50 marks/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Scarlet Forest.*Equipped/ })).toBeVisible()
})

test('a page opened offline says so, and loads by itself on reconnecting', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter())
  await setOffline(page, true)
  await openFromCard(page, 'Guild')
  await expect(getVisibleText(page, 'No connection')).toBeVisible()

  await setOffline(page, false)

  await expect(getVisibleText(page, 'No guild yet')).toBeVisible()
})

test('a shared build can be passed on by its code', async ({ page }) => {
  await page.goto(`/build/${ENDGAME_BUILD_CODE}`)

  await getButton(page, 'Copy build code').click()

  await expect.poll(() => readClipboard(page)).toBe(ENDGAME_BUILD_CODE)
})

test('the toast of a refused request expires', async ({ backend, openPhone }) => {
  const [fifth, ...members] = await backend.createHunters(5)
  await createParty(members)
  const page = await openPhone(fifth, '/hunt')
  await page.clock.install()
  await getButton(page, 'Join').click()
  await expect(page.getByRole('alert')).toContainText('That party is full.')

  await page.clock.fastForward(7_000)

  await expect(page.getByRole('alert')).toBeHidden()
})

test('a weapon search that the type filter empties offers to clear it', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter({ mainWeapon: 'bow' }))
  await getButton(page, 'Create').click()
  await pressRow(page, 'Weapon')
  await page.getByRole('textbox').fill('precipice metallam')

  await getButton(page, 'Clear filters').click()

  await expect(getVisibleText(page, 'Precipice Metallam')).toBeVisible()
})
