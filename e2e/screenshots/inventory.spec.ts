import { getButton, goBack, openTab, test } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { openInventoryScreen, pasteTalismanList } from '../support/inventory'
import { openOptimizer } from '../support/optimizer'

test('inventory screens', async ({ page }) => {
  await openOptimizer(page)
  await openInventoryScreen(page, 'Talisman box')
  await captureScreen(page, 'inventory-box-empty')
  await pasteTalismanList(page, [
    'Attack Boost,3,Agitator,1,,0,1,1,0,1,0,0',
    'Attack Boost,2,Agitator,1,,0,1,0,0,1,0,0',
    'Exhaust Functionality,1,Paralysis Resistance,2,Speed Eating,2,2,1,0,0,0,0',
    '見切り,2,弱点特効,1,,0,2,0,0,0,0,0',
    'Atack,1,,0,,0,0,0,0,0,0,0',
  ])
  await captureScreen(page, 'inventory-paste')
  await getButton(page, 'Add 4 talismans').click()
  await captureScreen(page, 'inventory-box')
  await page.getByRole('button', { name: /^Attack Boost\s3/ }).click()
  await captureScreen(page, 'inventory-talisman')
  await goBack(page)
  await openTab(page, 'Crafted')
  await captureScreen(page, 'inventory-crafted')
  await goBack(page)
  await openInventoryScreen(page, 'Decorations')
  await captureScreen(page, 'inventory-decorations')
  await goBack(page)
  await openInventoryScreen(page, 'Excluded armor')
  await page.getByRole('checkbox').nth(1).click()
  await captureScreen(page, 'inventory-excluded')
  await page.getByRole('textbox').fill('zzzz')
  await captureScreen(page, 'inventory-no-match')
})
