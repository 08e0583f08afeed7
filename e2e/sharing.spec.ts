import jsQR from 'jsqr'
import sharp from 'sharp'

import { encodeBuildCode } from '../core/builds/code'
import { ENDGAME_BUILD, ENDGAME_BUILD_CODE } from '../test/fixtures/endgame-build'
import { expect, getButton, getVisibleText, goBack, readClipboard, test } from './support/browser'
import {
  equipPiece,
  getBuildCard,
  getPieceButton,
  openWithBuilds,
  saveNewBuild,
} from './support/builds'
import { chooseBuildAction, enterBuildCode, saveImage } from './support/sharing'

async function copyBuildCode(page, buildName) {
  await page.evaluate(() => navigator.clipboard.writeText(''))
  await chooseBuildAction(page, buildName, 'Share')
  await getButton(page, 'Copy build code').click()
  await expect.poll(() => readClipboard(page)).not.toBe('')
  await getButton(page, 'Close').click()
  return readClipboard(page)
}

test('acceptance 02: a copied code restores a deleted build', async ({ page }) => {
  await page.goto('/')
  await getButton(page, 'Create').click()
  await equipPiece(page, 'Head', 'Rey Sandhelm γ')
  await equipPiece(page, 'Talisman', 'Challenger Charm II')
  await saveNewBuild(page, 'Round trip 見切り')
  const code = await copyBuildCode(page, 'Round trip 見切り')

  await chooseBuildAction(page, 'Round trip 見切り', 'Delete')
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click()
  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
  await enterBuildCode(page, code)
  await getButton(page, 'Import').click()

  expect(await copyBuildCode(page, 'Round trip 見切り')).toBe(code)
  await getBuildCard(page, 'Round trip 見切り').click()
  await expect(getPieceButton(page, 'Head')).toContainText('Rey Sandhelm γ')
  await expect(getPieceButton(page, 'Talisman')).toContainText('Challenger Charm II')
})

test('acceptance 03: a bad code is refused and nothing is saved', async ({ page }) => {
  await page.goto('/')
  await enterBuildCode(page, 'XYZ')
  await getButton(page, 'Import').click()
  await expect(getVisibleText(page, 'Code not recognized')).toBeVisible()
  await goBack(page)
  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
})

test('a link that names an unknown item imports with a blank and a warning', async ({ page }) => {
  const code = encodeBuildCode({
    ...ENDGAME_BUILD,
    armorIds: ENDGAME_BUILD.armorIds.with(0, 'armor-99999'),
  })
  await page.goto(`/build/${code}`)
  await expect(getVisibleText(page, /This code has 1 item that/)).toBeVisible()
  await expect(getVisibleText(page, 'Head: empty')).toBeVisible()
  await getButton(page, 'Import').click()
  await expect(getBuildCard(page, ENDGAME_BUILD.name)).toBeVisible()
})

test.describe('at the pixel density of a phone', () => {
  test.use({ deviceScaleFactor: 3 })

  test('the QR code in the saved PNG decodes to the build link', async ({ page }) => {
    await openWithBuilds(page, [ENDGAME_BUILD])
    await chooseBuildAction(page, ENDGAME_BUILD.name, 'Share')
    const { data, info } = await sharp(await saveImage(page))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
      `whetstone://build/${ENDGAME_BUILD_CODE}`,
    )
  })
})

test('a denied photo permission is explained', async ({ page }) => {
  await openWithBuilds(page, [ENDGAME_BUILD])
  await page.evaluate(() => sessionStorage.setItem('photos', 'denied'))
  await chooseBuildAction(page, ENDGAME_BUILD.name, 'Share')
  await getButton(page, 'Save image').click()
  await expect(page.getByRole('alert')).toContainText('may not add to your photos')
})
