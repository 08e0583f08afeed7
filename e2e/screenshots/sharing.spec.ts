import { writeFileSync } from 'node:fs'

import { encodeBuildCode } from '../../core/builds/code'
import { ENDGAME_BUILD, ENDGAME_BUILD_CODE } from '../../test/fixtures/endgame-build'
import { expect, getButton, test } from '../support/browser'
import { openWithBuilds } from '../support/builds'
import { captureScreen } from '../support/capture-screen'
import { chooseBuildAction, enterBuildCode, saveImage } from '../support/sharing'

test('sharing screens', async ({ page }) => {
  await openWithBuilds(page, [ENDGAME_BUILD])
  await chooseBuildAction(page, ENDGAME_BUILD.name, 'Share')
  await captureScreen(page, 'sharing-sheet')
  writeFileSync('screenshots/sharing-png.png', await saveImage(page))
  await getButton(page, 'Close').click()
  await enterBuildCode(page, 'XYZ')
  await captureScreen(page, 'sharing-import-error')
  await page.getByRole('textbox').fill(ENDGAME_BUILD_CODE)
  await captureScreen(page, 'sharing-import')
})

test('a link to a build with an unknown item', async ({ page }) => {
  const code = encodeBuildCode({ ...ENDGAME_BUILD, name: 'W'.repeat(40), weaponId: 'weapon-9999' })
  await page.goto(`/build/${code}`)
  await expect(getButton(page, 'Import')).toBeVisible()
  await captureScreen(page, 'sharing-link-unknown-item')
})
